import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Sheet, Text, TextField } from '../../components';
import { useDeclineRequest } from '../../hooks/quotes';

export function DeclineSheet({ request, onClose }) {
  const { t } = useTranslation('quotes');
  const [reason, setReason] = useState('');
  const decline = useDeclineRequest();

  async function send() {
    const { status } = await decline.send(request, reason);
    if (status !== 'refused') onClose();
  }

  return (
    <Sheet
      title={t('decline.title', request)}
      onClose={onClose}
      footer={<ActionBar primary={{ label: t('decline.confirm'), kind: 'danger', onPress: send }} />}
    >
      <Text tone="soft">{t('decline.message', request.buyer)}</Text>
      <TextField optional multiline maxLength={500} label={t('decline.reason')} value={reason} onChange={setReason} />
    </Sheet>
  );
}
