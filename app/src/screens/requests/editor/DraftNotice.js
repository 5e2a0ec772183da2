import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, timeText } from '../../../components';
import { ConflictSheet } from './ConflictSheet';

export function DraftNotice({ draft }) {
  const { t } = useTranslation('requests');
  const [isComparing, setComparing] = useState(false);
  const { side, handedOverAt } = draft.request;

  if (draft.hasConflict) {
    return (
      <>
        <Notice title={t('conflict.title')} action={{ label: t('conflict.open'), onPress: () => setComparing(true) }}>
          {t('conflict.message')}
        </Notice>
        {isComparing && <ConflictSheet draft={draft} onClose={() => setComparing(false)} />}
      </>
    );
  }
  if (draft.refusal) {
    return (
      <Notice tone="red" title={t('editor.notSaved')}>
        {draft.refusal.message}
      </Notice>
    );
  }
  return handedOverAt ? (
    <Notice tone="blue" icon="boat">
      {t(`handedOver.${side}Note`, { time: timeText(handedOverAt) })}
    </Notice>
  ) : null;
}
