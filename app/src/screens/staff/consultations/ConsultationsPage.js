import { useTranslation } from 'react-i18next';
import { CONSULTATION_STATUSES } from '#domain/consultations.js';
import { Chips, Screen } from '../../../components';
import { useStaffConsultations } from '../../../hooks/supportDesk';
import { ConsultationList } from '../../consultations/ConsultationList';

export function ConsultationsPage({ route, navigation }) {
  const { t } = useTranslation('consultations');
  const status = route.params?.status ?? 'requested';
  return (
    <Screen scroll={false} overline={t('staff:frame.group.work')} title={t('menu.Consultations')}>
      <Chips
        label={t('statusLabel')}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
        options={CONSULTATION_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      />
      <ConsultationList
        list={useStaffConsultations(status)}
        onOpen={({ id }) => navigation.navigate('StaffConsultation', { id })}
        empty={{
          icon: 'calendar',
          title: t('desk.emptyTitle'),
          message: t('desk.empty'),
          secondary: { label: t('desk.setHours'), onPress: () => navigation.navigate('StaffOperator') },
        }}
      />
    </Screen>
  );
}
