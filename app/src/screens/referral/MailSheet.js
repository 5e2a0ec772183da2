import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { ActionBar, Sheet, TextField, toast } from '../../components';
import { useReferralMailForm } from '../../hooks/referral';

export function MailSheet({ onClose }) {
  const { t } = useTranslation('referral');
  const { control, submit, refusal } = useReferralMailForm(({ answer }) => {
    if (answer) toast.success(t('mail.sent', { email: answer.inviteeEmail }));
    onClose();
  });
  return (
    <Sheet
      title={t('mail.title')}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t('mail.send'), onPress: submit }} />}
    >
      <TextField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('mail.address')}
        hint={t('mail.hint', { limit: LIMITS.referralMailsPerDay })}
        onSubmit={submit}
      />
    </Sheet>
  );
}
