// What the page of an order, a shipment or a fixture shows of tickets. `type` is the record's `linkedType`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useLatestDispute } from '../../hooks/tickets';

/** An action that starts a ticket about the record. */
export function useTicketAction(type, { id, reference }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  return {
    label: t('askSupport'),
    icon: 'help-buoy',
    onPress: () => navigation.navigate('NewTicket', { linkedType: type, linkedId: id, linkedReference: reference }),
  };
}

/** The Dispute button as an action, or false while the record cannot be disputed. */
export function useDisputeAction(type, record) {
  const { t } = useTranslation('tickets');
  const action = useTicketAction(type, record);
  const isOnItsWay = useLatestDispute(record)?.isUnsent;
  return record.actions.includes('dispute') && !isOnItsWay && { ...action, label: t('kind.dispute'), icon: 'flag' };
}

/** Says that the record is in dispute, or how staff ruled. Crew are told of the freeze, but get no way to the ticket. */
export function DisputeNotice({ type, record }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const ticket = useLatestDispute(record);
  const open = (label) => ticket && { label, onPress: () => navigation.navigate('Ticket', { id: ticket.id }) };

  if (record.status === 'disputed') {
    return (
      <Notice tone="red" title={t('notice.inDispute')} action={open(t('notice.open'))}>
        {t(`frozen.${type}`)}
      </Notice>
    );
  }
  if (ticket?.isUnsent) return <Notice action={open(t('notice.open'))}>{t('notice.unsent')}</Notice>;
  if (!ticket?.outcome) return null;
  return (
    <Notice tone="grey" icon="flag" title={t('notice.ruled')} action={open(t('notice.readRuling'))}>
      {t(`ruled.${type}.${ticket.outcome}`)}
    </Notice>
  );
}
