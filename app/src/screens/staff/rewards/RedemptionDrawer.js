import { useTranslation } from 'react-i18next';
import { ActionBar, Card, Facts, Loaded, Notice, Sheet, StatusBadge, TextField, timeText } from '../../../components';
import { useDeclineRedemption, useFulfilmentForm, useStaffRedemption } from '../../../hooks/staffRewards';
import { pointsText } from '../../rewards/pointsText';

function RedemptionFacts({ redemption }) {
  const { t } = useTranslation('rewards');
  return (
    <>
      <Card>
        <Facts
          items={[
            { label: t('console.status'), value: <StatusBadge status={redemption.status} /> },
            { label: t('cost'), value: pointsText(redemption.cost) },
            { label: t('console.when'), value: timeText(redemption.at) },
            { label: t('console.note'), value: redemption.note },
          ]}
        />
      </Card>
      <Card>
        <Facts
          items={[
            { label: t('console.user'), value: redemption.userName },
            { label: t('console.email'), value: redemption.userEmail },
            { label: t('staff:company'), value: redemption.companyName },
            { label: t('console.address'), value: redemption.companyAddress },
            { label: t('console.balance'), value: pointsText(redemption.balance) },
          ]}
        />
      </Card>
    </>
  );
}

export function RedemptionDrawer({ id, onClose }) {
  const { t } = useTranslation('rewards');
  const query = useStaffRedemption(id);
  const form = useFulfilmentForm(id, onClose);
  const declineRedemption = useDeclineRedemption();
  const redemption = query.data;
  const isOpen = redemption?.actions.includes('fulfil');

  async function decline() {
    const question = {
      title: t('console.declineQuestion', { name: redemption.name }),
      message: t('console.declineMessage', { points: pointsText(redemption.cost) }),
      reasonLabel: t('console.reason'),
      confirmLabel: t('console.decline'),
      destructive: true,
    };
    if (await declineRedemption(redemption, question)) onClose();
  }

  const footer = isOpen && (
    <ActionBar
      error={form.refusal}
      secondary={{ label: t('console.decline'), onPress: decline }}
      primary={{ label: t('console.fulfil'), onPress: form.submit }}
    />
  );
  return (
    <Sheet drawer title={redemption?.name ?? t('console.redemption')} onClose={onClose} footer={footer}>
      {isOpen && redemption.balance < 0 && <Notice>{t('console.belowZero')}</Notice>}
      <Loaded query={query}>{() => <RedemptionFacts redemption={redemption} />}</Loaded>
      {isOpen && (
        <TextField
          control={form.control}
          name="note"
          multiline
          optional
          label={t('console.note')}
          hint={t('console.noteHint')}
        />
      )}
    </Sheet>
  );
}
