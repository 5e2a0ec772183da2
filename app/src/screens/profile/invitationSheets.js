import { useTranslation } from 'react-i18next';
import { ActionBar, Card, confirm, dayText, Facts, Notice, Sheet, Text, TextField, toast } from '../../components';
import { copyText } from '../../device/clipboard';
import { useInvitationForm, useWithdrawInvitation } from '../../hooks/colleagues';
import { useSignInOptions } from '../../hooks/signInOptions';
import { PlaceFields } from './PlaceFields';
import { placeText } from './placeText';

export function InviteSheet({ onDone, onClose }) {
  const { t } = useTranslation('profile');
  const sendsMail = useSignInOptions().data?.sendsMail;
  const form = useInvitationForm(({ id, answer }) => {
    if (sendsMail && answer?.email) toast.success(t('invite.mailed', { email: answer.email }));
    onDone(id);
  });
  return (
    <Sheet
      title={t('invite.title')}
      onClose={onClose}
      footer={<ActionBar error={form.refusal} primary={{ label: t('invite.submit'), onPress: form.submit }} />}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        optional
        label={t('invite.email')}
        hint={t(sendsMail ? 'invite.emailHint' : 'invite.noMailHint')}
      />
      <PlaceFields form={form} />
    </Sheet>
  );
}

export function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation('profile');
  const withdrawal = useWithdrawInvitation();
  const { email, link, expiresAt, isUnsent } = invitation;

  async function withdraw() {
    const isSure = await confirm({
      title: t('invite.withdrawQuestion', { whom: email ?? placeText(invitation) }),
      message: t('invite.withdrawMessage'),
      confirmLabel: t('invite.withdrawConfirm'),
      destructive: true,
    });
    if (isSure && (await withdrawal.send(invitation)).status !== 'refused') onClose();
  }

  async function copy() {
    if (await copyText(link)) toast.success(t('invite.copied'));
    else toast.error(t('invite.notCopied'));
  }

  const footer = (
    <ActionBar
      secondary={{ label: t('invite.withdraw'), onPress: withdraw }}
      primary={link && { label: t('invite.copy'), icon: 'copy', onPress: copy }}
    />
  );
  return (
    <Sheet title={t('invite.invitation')} onClose={onClose} footer={footer}>
      <Facts
        items={[
          { label: t('invite.for'), value: email ?? t('invite.anyone') },
          { label: t('place.role'), value: placeText(invitation) },
          { label: t('invite.expires'), value: expiresAt && dayText(expiresAt) },
        ]}
      />
      {link ? (
        <Card title={t('invite.link')} gap={6}>
          <Text mono selectable>
            {link}
          </Text>
        </Card>
      ) : (
        <Notice tone="grey">{t(isUnsent ? 'invite.linkFollows' : 'invite.othersLink')}</Notice>
      )}
    </Sheet>
  );
}
