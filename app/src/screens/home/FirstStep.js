import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

const WRITE_REQUEST = { icon: 'document-text', action: ['RequestEditor'], other: ['Catalogue'] };

const STEPS = {
  add_vessel: { icon: 'boat', action: ['AddVessel'], other: ['ImportFleet'] },
  request_stores: WRITE_REQUEST,
  draft_requisition: WRITE_REQUEST,
  set_supply_ports: { icon: 'location', action: ['SupplyPorts'], other: ['Inbox'] },
  quote_freight: { icon: 'airplane', action: ['Freight', { view: 'new' }], other: ['FreightRequestEditor'] },
  request_freight: { icon: 'airplane', action: ['FreightRequestEditor'] },
  request_charter: { icon: 'compass', action: ['CharterRequestEditor'], other: ['CharterMarket', { tab: 'listings' }] },
};

export function FirstStep({ step }) {
  const { t } = useTranslation('home', { keyPrefix: `first.${step}` });
  const navigation = useNavigation();
  const wayTo = (name) =>
    STEPS[step][name] && { label: t(name), onPress: () => navigation.navigate(...STEPS[step][name]) };
  return (
    <EmptyState
      icon={STEPS[step].icon}
      title={t('title')}
      message={t('message')}
      action={wayTo('action')}
      secondary={wayTo('other')}
    />
  );
}
