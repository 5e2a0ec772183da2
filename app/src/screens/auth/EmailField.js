import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';

export function EmailField(field) {
  const { t } = useTranslation('auth');
  return (
    <TextField name="email" kind="email" icon="mail" label={t('email')} placeholder={t('emailExample')} {...field} />
  );
}
