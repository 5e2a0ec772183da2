import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components';

export function OpenFixtureBar({ id, navigation }) {
  const { t } = useTranslation('charter');
  return <ActionBar primary={{ label: t('fixture.open'), onPress: () => navigation.navigate('Fixture', { id }) }} />;
}
