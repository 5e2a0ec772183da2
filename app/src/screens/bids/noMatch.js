import { t } from 'i18next';

/** The empty state of a list whose filters leave nothing. */
export const noMatch = (clearFilters) => ({
  icon: 'search',
  title: t('bids:noMatch.title'),
  message: t('bids:noMatch.message'),
  secondary: { label: t('bids:noMatch.clear'), onPress: () => clearFilters() },
});
