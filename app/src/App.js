import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import './locales';
import { type } from './theme';
import { useFontsReady } from './theme/fonts';

export function App() {
  const { t } = useTranslation();
  return useFontsReady() ? <Text style={type.title}>{t('appName')}</Text> : null;
}
