import { useTranslation } from 'react-i18next';
import { Chips } from '../../components';

/** A list's filter: all of its records, or those of one status. */
export function StatusChips({ statuses, ...chips }) {
  const { t } = useTranslation('bids');
  const options = statuses.map((value) => ({ value, label: t([`filter.${value}`, `status.${value}`]) }));
  return (
    <Chips label={t('statusLabel')} options={[{ value: undefined, label: t('list.all') }, ...options]} {...chips} />
  );
}
