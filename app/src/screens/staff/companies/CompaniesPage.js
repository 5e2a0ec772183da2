import { useTranslation } from 'react-i18next';
import { COMPANY_STANDINGS } from '#domain/schemas/staff.js';
import {
  dayText,
  joinFacts,
  Rating,
  RecordList,
  Screen,
  SearchField,
  StatusBadge,
  Toolbar,
  useSearch,
} from '../../../components';
import { useCompanyLookUp } from '../../../hooks/supportDesk';
import { noMatch } from '../../bids/noMatch';
import { StatusChips } from '../../bids/StatusChips';
import { CompanyDrawer, rolesText } from './CompanyDrawer';

export function CompaniesPage({ route: { params = {} }, navigation }) {
  const { t } = useTranslation('staff');
  const search = useSearch();
  const companies = useCompanyLookUp({ q: search.query, status: params.status });
  const none = { icon: 'business', title: t('companies.emptyTitle'), message: t('companies.emptyMessage') };

  function showAll() {
    search.setText('');
    navigation.setParams({ status: undefined });
  }

  return (
    <Screen scroll={false} overline={t('frame.group.marketplace')} title={t('companies.title')}>
      <Toolbar search={<SearchField label={t('companies.search')} value={search.text} onChange={search.setText} />}>
        <StatusChips
          statuses={COMPANY_STANDINGS}
          value={params.status}
          onChange={(status) => navigation.setParams({ status })}
        />
      </Toolbar>
      <RecordList
        label={t('companies.title')}
        list={companies}
        empty={search.query || params.status ? noMatch(showAll) : none}
        onOpen={({ id }) => navigation.setParams({ id })}
        card={(company) => ({
          icon: 'business',
          title: company.name,
          subtitle: joinFacts(rolesText(company), company.countryName),
          trailing: <StatusBadge status={company.status} />,
        })}
        columns={[
          { title: t('company'), flex: 3, render: (company) => company.name, note: (company) => company.countryName },
          { title: t('companies.roles'), flex: 2, render: rolesText },
          {
            title: t('companies.rating'),
            width: 110,
            render: (company) => <Rating value={company.ratingAvg} count={company.ratingCount} />,
          },
          { title: t('companies.createdAt'), width: 100, render: (company) => dayText(company.createdAt) },
          {
            title: t('companies.status'),
            width: 90,
            align: 'right',
            render: (company) => <StatusBadge status={company.status} />,
          },
        ]}
      />
      {params.id && <CompanyDrawer id={params.id} onClose={() => navigation.setParams({ id: undefined })} />}
    </Screen>
  );
}
