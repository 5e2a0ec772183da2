import { useTranslation } from 'react-i18next';
import { moneyText, Notice } from '../../components';
import { Chat } from '../threads/Chat';

function Ruling({ type, message: { outcome, creditNote } }) {
  const { t } = useTranslation('tickets');
  const credit =
    creditNote && t('credited', { ...creditNote, amount: moneyText(creditNote.amount, creditNote.currency) });
  return (
    <Notice tone="green" icon="flag" title={t('ruling')}>
      {[t(`ruled.${type}.${outcome}`), credit].filter(Boolean).join(' ')}
    </Notice>
  );
}

export const TicketChat = ({ ticket, ...chat }) => (
  <Chat
    threadId={ticket.id}
    renderDetails={(message) => message.outcome && <Ruling type={ticket.linkedType} message={message} />}
    {...chat}
  />
);
