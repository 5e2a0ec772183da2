import { useTranslation } from 'react-i18next';
import { ActionBar, Sheet } from '../../../components';
import { useParticularsForm } from '../../../hooks/fleet';
import { ParticularsFields } from '../particulars';

export function RowSheet({ row, onCorrect, onClose }) {
  const { t } = useTranslation('fleet');
  const { control, submit } = useParticularsForm(row, (particulars) => onCorrect({ ...particulars, isLeftOut: false }));
  const leaveOut = !row.isLeftOut && { label: t('import.leaveOut'), onPress: () => onCorrect({ isLeftOut: true }) };
  return (
    <Sheet
      title={t('imports:row', { row: row.row })}
      onClose={onClose}
      footer={<ActionBar secondary={leaveOut} primary={{ label: t('import.use'), onPress: submit }} />}
    >
      <ParticularsFields control={control} />
    </Sheet>
  );
}
