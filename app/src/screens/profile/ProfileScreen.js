import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, joinFacts, ListCard, ListRow, Screen, Section } from '../../components';
import { useCompany } from '../../hooks/company';
import { useUser } from '../../hooks/profile';
import { useWaiting } from '../../offline/useWaiting';
import { WaitingBadge } from '../../offline/WaitingBadge';
import { useSignOut } from '../../session/useSignOut';
import { EmailPrompt } from '../notifications/EmailPrompt';
import { RatesSheet } from './RatesSheet';

const useWaitingMark = (id) => (useWaiting(id).isWaiting ? <WaitingBadge recordId={id} /> : undefined);

function OwnSection({ open }) {
  const { t } = useTranslation('profile');
  const user = useUser();
  return (
    <Section title={t('section.you')}>
      <ListCard>
        <ListRow
          icon="person"
          title={t('details.title')}
          subtitle={joinFacts(user.name, user.phone)}
          trailing={useWaitingMark(user.id)}
          onPress={open('OwnDetails')}
        />
        <ListRow
          icon="mail"
          title={t('email.title')}
          subtitle={joinFacts(user.email, user.emailConfirmed && t('status.confirmed'))}
          onPress={open('ChangeEmail')}
        />
        <ListRow
          icon="lock-closed"
          title={t('password.title')}
          subtitle={t(user.hasPassword ? 'password.summary' : 'password.none')}
          onPress={open('ChangePassword')}
        />
        <ListRow
          icon="notifications"
          title={t('notifications:settings.title')}
          subtitle={t('mutedCount', { count: user.mutedKinds.length })}
          onPress={open('NotificationSettings')}
        />
      </ListCard>
    </Section>
  );
}

function CompanySection({ open }) {
  const { t } = useTranslation('profile');
  const company = useCompany();
  const isOffice = useUser().companyRole !== 'crew';
  const [areRatesOpen, setRatesOpen] = useState(false);
  const rates = Object.entries(company.rates).map((rate) => rate.join(' '));
  return (
    <Section title={t('section.company')}>
      <ListCard>
        <ListRow
          icon="business"
          title={t('company.title')}
          subtitle={joinFacts(company.name, company.countryName, company.currency)}
          trailing={useWaitingMark(company.id)}
          onPress={open('CompanyDetails')}
        />
        {isOffice && (
          <ListRow
            icon="people"
            title={t('colleagues.title')}
            subtitle={t('colleagues.summary')}
            onPress={open('Colleagues')}
          />
        )}
        {isOffice && company.roles.includes('supplier') && (
          <ListRow
            icon="location"
            title={t('ports.title')}
            subtitle={t('ports.count', { count: company.supplyPorts.length })}
            onPress={open('SupplyPorts')}
          />
        )}
        {isOffice && (
          <ListRow
            icon="swap-horizontal"
            title={t('rates.title')}
            subtitle={joinFacts(...rates) || t('rates.none')}
            onPress={() => setRatesOpen(true)}
          />
        )}
      </ListCard>
      <RatesSheet visible={areRatesOpen} onClose={() => setRatesOpen(false)} />
    </Section>
  );
}

function LeavingSection({ open }) {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  return (
    <Section title={t('section.account')}>
      <ListCard>
        <ListRow
          icon="log-out"
          title={t('action.signOut')}
          subtitle={t('signOutSummary')}
          trailing={false}
          onPress={signOut}
        />
        <ListRow
          icon="person-remove"
          title={t('leave.title')}
          subtitle={t('leave.summary')}
          onPress={open('LeaveCompany')}
        />
        <ListRow
          icon="trash"
          tone="red"
          title={t('delete.title')}
          subtitle={t('delete.summary')}
          onPress={open('DeleteAccount')}
        />
      </ListCard>
    </Section>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { name, companyRole } = useUser();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Screen overline={joinFacts(name, t(`place.${companyRole}`))} title={t('menu.Profile')}>
      <EmailPrompt />
      <Columns side={<LeavingSection open={open} />}>
        <OwnSection open={open} />
        <CompanySection open={open} />
      </Columns>
    </Screen>
  );
}
