import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useConsultations } from '../../hooks/consultations';
import { ConsultationList } from './ConsultationList';

export function ConsultationsScreen({ navigation }) {
  const { t } = useTranslation('consultations');
  const book = () => navigation.navigate('NewConsultation');
  return (
    <Screen
      scroll={false}
      overline={t('overline')}
      title={t('menu.Consultations')}
      actions={[{ label: t('form.title'), icon: 'add', primary: true, onPress: book }]}
    >
      <ConsultationList
        list={useConsultations()}
        onOpen={({ id }) => navigation.navigate('Consultation', { id })}
        empty={{
          icon: 'calendar',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: book },
        }}
      />
    </Screen>
  );
}
