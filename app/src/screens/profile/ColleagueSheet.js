import { useTranslation } from 'react-i18next';
import { ActionBar, confirm, Facts, Sheet } from '../../components';
import { useColleagueForm, useRemoveColleague } from '../../hooks/colleagues';
import { PlaceFields } from './PlaceFields';

export function ColleagueSheet({ colleague, onClose }) {
  const { t } = useTranslation('profile');
  const form = useColleagueForm(colleague, onClose);
  const removal = useRemoveColleague();

  async function remove() {
    const isSure = await confirm({
      title: t('colleagues.removeQuestion', { name: colleague.name }),
      message: t('colleagues.removeMessage'),
      confirmLabel: t('colleagues.remove'),
      destructive: true,
    });
    if (isSure && (await removal.send(colleague)).status !== 'refused') onClose();
  }

  const footer = (
    <ActionBar
      error={form.refusal}
      secondary={colleague.actions.includes('remove') && { label: t('action.remove'), onPress: remove }}
      primary={{ label: t('action.save'), onPress: form.submit }}
    />
  );
  return (
    <Sheet title={colleague.name} onClose={onClose} footer={footer}>
      <Facts
        items={[
          { label: t('company.email'), value: colleague.email },
          { label: t('phone'), value: colleague.phone },
        ]}
      />
      <PlaceFields form={form} />
    </Sheet>
  );
}
