import { useTranslation } from 'react-i18next';
import { confirm, ListCard, ListRow, Notice, toast } from '../../components';
import { useDeleteAccountForm, useDeparture, useLeaveCompanyForm } from '../../hooks/profile';
import { useQueuedWrites } from '../../offline/queue';
import { useSession } from '../../session/session';
import { IdentityProof, ProfileForm } from './ProfileForm';

function Departure({ kind, form, navigation }) {
  const { t } = useTranslation('profile');
  const { user, company } = useSession();
  const { isLastUser, isLastAdmin } = useDeparture().data ?? {};
  const unsent = useQueuedWrites().length;
  const words = (key) => t(`${kind}.${key}`, { company: company?.name, email: user.email });
  const closing = isLastUser && t('departure.lastUser', { company: company?.name });

  async function askAndSubmit() {
    if (!(await form.trigger())) return;
    const question = {
      title: words('question'),
      message: closing || words('warning'),
      confirmLabel: words('title'),
      destructive: true,
    };
    if (await confirm(question)) await form.submit();
  }

  const action = {
    label: words('title'),
    kind: 'danger',
    onPress: askAndSubmit,
    disabledReason: isLastAdmin && t('departure.needsAdmin'),
  };
  return (
    <ProfileForm form={form} title={words('title')} action={action}>
      {isLastAdmin && (
        <Notice action={{ label: t('colleagues.title'), onPress: () => navigation.navigate('Colleagues') }}>
          {t('departure.lastAdmin')}
        </Notice>
      )}
      {closing && <Notice>{closing}</Notice>}
      {unsent > 0 && <Notice>{t('departure.unsent', { count: unsent })}</Notice>}
      <ListCard>
        <ListRow icon="trash" tone="red" title={t('departure.goes')} subtitle={words('goes')} />
        <ListRow icon="document-text" title={t('departure.stays')} subtitle={words('stays')} />
      </ListCard>
      <IdentityProof form={form} />
    </ProfileForm>
  );
}

export function LeaveCompanyScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const form = useLeaveCompanyForm(() => toast.success(t('leave.done')));
  return <Departure kind="leave" form={form} navigation={navigation} />;
}

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const form = useDeleteAccountForm(() => toast.success(t('delete.done')));
  return <Departure kind="delete" form={form} navigation={navigation} />;
}
