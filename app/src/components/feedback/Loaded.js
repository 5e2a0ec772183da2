import { useTranslation } from 'react-i18next';
import { ageText } from '../text/format';
import { ErrorState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** Says how old a saved copy is, when it could not be refreshed. */
export function OutdatedNotice({ query }) {
  const { t } = useTranslation();
  if (!query.isOutdated) return null;
  return (
    <Notice tone="grey" icon="time" action={{ label: t('action.refresh'), onPress: query.refetch }}>
      {t('state.savedCopy', { age: ageText(query.updatedAt) })}
    </Notice>
  );
}

/** Draws a read's loading, error and offline states, and calls `children(data)` once there is something to show. */
export function Loaded({ query, children }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton />;
  return (
    <>
      <OutdatedNotice query={query} />
      {children(query.data)}
    </>
  );
}
