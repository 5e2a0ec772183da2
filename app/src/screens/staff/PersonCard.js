import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinFacts, ListCard, ListRow } from '../../components';
import { formatTimeZone } from '../profile/formatTimeZone';

/** Who a ticket or a booking is from and, in a dispute, against. */
export function PersonCard({ record }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const companyRow = (overline, title, id) =>
    id && (
      <ListRow
        icon="business"
        overline={overline}
        title={title}
        onPress={() => navigation.navigate('StaffCompanies', { id })}
      />
    );
  return (
    <ListCard>
      <ListRow
        icon="person"
        overline={record.userRole && t(`companies.role.${record.userRole}`)}
        title={record.userName}
        subtitle={joinFacts(record.userEmail, record.userPhone, record.timeZone && formatTimeZone(record.timeZone))}
      />
      {companyRow(t(record.respondentId ? 'raisedBy' : 'company'), record.companyName, record.companyId)}
      {companyRow(t('against'), record.respondentName, record.respondentId)}
    </ListCard>
  );
}
