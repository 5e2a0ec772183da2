import { useNavigation } from '@react-navigation/native';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  dayText,
  Facts,
  Grid,
  joinFacts,
  ListCard,
  ListRow,
  Loaded,
  numberText,
  Rating,
  Section,
  Sheet,
  StatTile,
  StatusBadge,
} from '../../../components';
import { useStaffLog } from '../../../hooks/staff';
import { useReinstateCompany, useStaffCompany, useStaffTickets, useSuspendCompany } from '../../../hooks/supportDesk';
import { LogRow } from '../LogPage';

const LATEST = { pageSize: 10 };
const COUNT_ICONS = { vessels: 'boat', orders: 'cube', shipments: 'navigate', fixtures: 'compass' };

export const rolesText = ({ roles }) => roles.map((role) => translate(`role.${role}`)).join(', ');

const Rows = ({ title, children }) =>
  children.length > 0 && (
    <Section title={title}>
      <ListCard>{children}</ListCard>
    </Section>
  );

function CompanyFile({ company }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const tickets = useStaffTickets({ companyId: company.id, ...LATEST });
  const log = useStaffLog({ companyId: company.id, ...LATEST });
  const { countryName, email, phone, address, taxNumber } = company;
  const facts = {
    status: <StatusBadge status={company.status} />,
    roles: rolesText(company),
    rating: <Rating value={company.ratingAvg} count={company.ratingCount} />,
    ...{ countryName, email, phone, address, taxNumber },
    createdAt: dayText(company.createdAt),
  };

  return (
    <>
      <Card>
        <Facts items={Object.entries(facts).map(([name, value]) => ({ label: t(`companies.${name}`), value }))} />
      </Card>
      <Grid deskColumns={4}>
        {Object.entries(company.counts).map(([name, count]) => (
          <StatTile key={name} label={t(`companies.${name}`)} icon={COUNT_ICONS[name]} value={numberText(count)} />
        ))}
      </Grid>
      <Rows title={t('companies.users')}>
        {company.users.map((user) => (
          <ListRow
            key={user.id}
            overline={t(`companies.role.${user.companyRole}`)}
            title={user.name}
            subtitle={joinFacts(user.email, user.phone)}
          />
        ))}
      </Rows>
      <Rows title={t('companies.tickets')}>
        {tickets.items.map(({ id, kind, reference, subject, status }) => (
          <ListRow
            key={id}
            overline={joinFacts(t(`tickets:kind.${kind}`), reference)}
            title={subject}
            trailing={<StatusBadge status={status} />}
            onPress={() => navigation.navigate(kind === 'dispute' ? 'StaffDispute' : 'StaffTicket', { id })}
          />
        ))}
      </Rows>
      <Rows title={t('companies.log')}>
        {log.items.map((entry) => (
          <LogRow key={entry.id} entry={entry} />
        ))}
      </Rows>
    </>
  );
}

function Suspension({ company }) {
  const { t } = useTranslation('staff');
  const [suspend, reinstate] = [useSuspendCompany(), useReinstateCompany()];
  const isActive = company.status === 'active';
  const words = (part) => t(`companies.${isActive ? 'suspend' : 'reinstate'}.${part}`, { name: company.name });
  const question = { title: words('title'), message: words('message'), confirmLabel: words('action') };
  const act = () =>
    isActive
      ? suspend(company, { ...question, reasonLabel: words('reason'), destructive: true })
      : reinstate(company, question);
  return <ActionBar secondary={{ label: words('action'), tone: isActive ? 'red' : undefined, onPress: act }} />;
}

export function CompanyDrawer({ id, onClose }) {
  const { t } = useTranslation('staff');
  const query = useStaffCompany(id);
  const company = query.data;
  return (
    <Sheet
      drawer
      title={company?.name ?? t('company')}
      onClose={onClose}
      footer={company && company.status !== 'closed' && <Suspension company={company} />}
    >
      <Loaded query={query}>{() => <CompanyFile company={company} />}</Loaded>
    </Sheet>
  );
}
