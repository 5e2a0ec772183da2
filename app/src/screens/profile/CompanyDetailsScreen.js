import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CountryField,
  CurrencyField,
  Facts,
  Grid,
  Notice,
  NumberField,
  Screen,
  Section,
  TextField,
} from '../../components';
import { useCompany, useCompanyForm } from '../../hooks/company';
import { useUser } from '../../hooks/profile';
import { formatTimeZone } from './formatTimeZone';
import { ProfileForm } from './ProfileForm';
import { RolesField } from './RolesField';
import { TimeZoneField } from './TimeZoneField';

function CompanyForm({ company, onDone }) {
  const { t } = useTranslation('profile');
  const form = useCompanyForm(onDone);
  const { control } = form;
  const [roles, currency] = useWatch({ control, name: ['roles', 'currency'] });
  const rateCount = Object.keys(company.rates).length;

  return (
    <ProfileForm form={form} title={t('company.title')}>
      <TextField control={control} name="name" kind="name" label={t('auth:setup.name')} />
      <RolesField control={control} />

      <Grid columns={1} deskColumns={2}>
        <CountryField control={control} name="countryCode" label={t('auth:setup.country')} />
        <CurrencyField control={control} name="currency" label={t('company.currency')} />
      </Grid>
      {currency !== company.currency && rateCount > 0 && (
        <Notice>{t('company.clearsRates', { count: rateCount })}</Notice>
      )}
      <TimeZoneField control={control} name="timeZone" label={t('company.timeZone')} hint={t('company.timeZoneHint')} />
      <Section title={t('company.contact')}>
        <Grid columns={1} deskColumns={2}>
          <TextField control={control} name="email" kind="email" optional label={t('company.email')} />
          <TextField control={control} name="phone" kind="phone" optional label={t('phone')} />
        </Grid>
        <TextField
          control={control}
          name="address"
          multiline
          optional
          label={t('company.address')}
          hint={t('company.addressHint')}
        />
      </Section>
      <Section title={t('company.invoices')}>
        <TextField control={control} name="taxNumber" optional label={t('company.taxNumber')} />
        {roles.includes('supplier') && (
          <>
            <TextField
              control={control}
              name="bankDetails"
              multiline
              optional
              label={t('company.bankDetails')}
              hint={t('company.bankDetailsHint')}
            />
            <NumberField
              control={control}
              name="paymentDays"
              integer
              label={t('company.paymentDays')}
              suffix={t('company.days')}
            />
          </>
        )}
      </Section>
    </ProfileForm>
  );
}

function CompanyFacts({ company }) {
  const { t } = useTranslation('profile');
  const fact = (name) => ({ label: t(`company.${name}`), value: company[name] });
  const invoicing = [
    fact('bankDetails'),
    { ...fact('paymentDays'), value: t('company.dayCount', { count: company.paymentDays }) },
  ];
  return (
    <Screen overline={t('menu.Profile')} title={t('company.title')} width="form">
      <Notice tone="grey">{t('company.adminOnly')}</Notice>
      <Card>
        <Facts
          items={[
            { label: t('auth:setup.name'), value: company.name },
            { label: t('company.roles'), value: company.roles.map((role) => t(`role.${role}`)).join(', ') },
            { label: t('auth:setup.country'), value: company.countryName },
            fact('currency'),
            { ...fact('timeZone'), value: formatTimeZone(company.timeZone) },
            fact('email'),
            { label: t('phone'), value: company.phone },
            ...['address', 'taxNumber'].map(fact),
            ...(company.roles.includes('supplier') ? invoicing : []),
          ]}
        />
      </Card>
    </Screen>
  );
}

export function CompanyDetailsScreen({ navigation }) {
  const company = useCompany();
  if (useUser().companyRole !== 'admin') return <CompanyFacts company={company} />;
  return <CompanyForm company={company} onDone={() => navigation.goBack()} />;
}
