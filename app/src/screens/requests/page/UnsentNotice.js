import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { discardWrite } from '../../../offline/queue';
import { isEdit } from '../../../offline/typedEdits';
import { useWaiting } from '../../../offline/useWaiting';

/** The way on from a Send that waits or was refused, and from edits that came after a colleague had sent the draft. */
export function UnsentNotice({ request, onCopy }) {
  const { t } = useTranslation('requests');
  const { writes, refused } = useWaiting(request.id);
  const send = writes.find(({ preview }) => preview?.status === 'sent');
  const edit = send && { label: t('page.backToDraft'), onPress: () => discardWrite(send.id) };

  if (send && refused) {
    return (
      <Notice tone="red" title={t('outbox:notSent')} action={edit}>
        {refused.refusal.message}
      </Notice>
    );
  }
  if (send) {
    return (
      <Notice tone="navy" icon="time" action={!send.isTried && edit}>
        {t('page.waiting')}
      </Notice>
    );
  }
  if (!refused || !isEdit(refused)) return null;
  return (
    <Notice tone="red" title={t('editor.notSaved')} action={{ label: t('page.copyMine'), onPress: onCopy }}>
      {t('page.tooLate')}
    </Notice>
  );
}
