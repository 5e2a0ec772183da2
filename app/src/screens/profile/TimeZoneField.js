import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { useTimeZones } from '../../hooks/company';
import { formatTimeZone } from './formatTimeZone';

/** A picker with the device's time zone first. The others come from the server, because Hermes cannot list them. */
export function TimeZoneField(field) {
  const { t } = useTranslation('profile');
  const deviceZone = deviceTimeZone();
  const timeZones = new Set([deviceZone, ...useTimeZones()]);
  const options = [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    note: timeZone === deviceZone ? t('company.deviceZone') : undefined,
  }));
  return (
    <SelectField
      icon="globe"
      searchHint={t('company.timeZoneSearch')}
      options={options}
      labelOf={formatTimeZone}
      {...field}
    />
  );
}
