import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Notice, Section } from '../../components';
import { useOperator } from '../../hooks/staff';
import { useStaffBanners } from '../../hooks/staffBanners';
import { useAllRewards } from '../../hooks/staffRewards';

function useRemainingSteps() {
  const operator = useOperator().data;
  const isOnSale = useStaffBanners('payment').data?.isOnSale;
  const rewardCount = useAllRewards().data?.total;
  return [
    operator?.email === null && { name: 'contact', icon: 'mail', screen: 'StaffOperator' },
    isOnSale === false && { name: 'banners', icon: 'megaphone', screen: 'StaffOperator' },
    rewardCount === 0 && { name: 'rewards', icon: 'gift', screen: 'StaffRewards' },
  ].filter(Boolean);
}

/** What a new install has yet to set up. With `isCompact` it shows only the next step. */
export function SetupChecklist({ isCompact, navigation }) {
  const { t } = useTranslation('staff');
  const steps = useRemainingSteps();
  if (steps.length === 0) return null;

  if (isCompact) {
    const [{ name, screen }] = steps;
    const action = { label: t('setup.action'), onPress: () => navigation.navigate(screen) };
    return (
      <Notice tone="navy" icon="construct" title={t('setup.title')} action={action}>
        {t(`setup.${name}.title`)}
      </Notice>
    );
  }
  return (
    <Section title={t('setup.title')}>
      <ListCard>
        {steps.map(({ name, icon, screen }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="navy"
            title={t(`setup.${name}.title`)}
            subtitle={t(`setup.${name}.reason`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
