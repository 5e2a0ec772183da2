import { useTranslation } from 'react-i18next';
import { POINTS } from '#domain/points.js';
import { ActionBar, NumberField, Sheet, SwitchField, TextField } from '../../../components';
import { useRewardForm } from '../../../hooks/staffRewards';

export function RewardSheet({ reward, onSaved, onClose }) {
  const { t } = useTranslation('rewards');
  const { control, submit, refusal } = useRewardForm(reward, () => {
    onClose();
    onSaved();
  });
  return (
    <Sheet
      title={t(reward.id ? 'console.edit' : 'console.add')}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t('action.save'), onPress: submit }} />}
    >
      <TextField control={control} name="name" label={t('console.name')} />
      <NumberField
        control={control}
        name="cost"
        integer
        label={t('console.costInPoints')}
        hint={t('console.costHint', POINTS)}
      />
      <TextField control={control} name="description" multiline optional label={t('console.description')} />
      {reward.id && (
        <SwitchField control={control} name="onOffer" label={t('console.onOffer')} hint={t('console.onOfferHint')} />
      )}
    </Sheet>
  );
}
