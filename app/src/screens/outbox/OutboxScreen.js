import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, Screen, ScreenContext } from '../../components';
import { useQueuedWrites } from '../../offline/queue';
import { stoppedWrites } from '../../offline/writeOrder';
import { useIsOnline } from '../../realtime/online';
import { WriteCard } from './WriteCard';

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const frame = use(ScreenContext);
  const isOnline = useIsOnline();
  const writes = useQueuedWrites();
  const held = stoppedWrites(writes, (write) => write.refusal);
  const strip = !isOnline && <Notice icon="cloud-offline">{t('intro')}</Notice>;

  return (
    <ScreenContext value={{ ...frame, strip }}>
      <Screen width="form" overline={t('overline')} title={t('title')}>
        {writes.map((write) => (
          <WriteCard key={write.id} write={write} writes={writes} isHeld={held.has(write.id)} />
        ))}
        {writes.length === 0 && (
          <EmptyState
            icon="checkmark-circle"
            tone="green"
            title={t('empty.title')}
            message={t('empty.message')}
            action={frame.onBack && { label: t('empty.action'), onPress: frame.onBack }}
          />
        )}
      </Screen>
    </ScreenContext>
  );
}
