import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Facts,
  joinFacts,
  ListCard,
  ListRow,
  moneyText,
  Notice,
  StatusBadge,
  timeText,
} from '../../components';
import { useOpenQuotePdf } from '../../hooks/quotes';
import { sumFacts, termFacts } from './lineParts';

const TONES = { accepted: 'green', sent: 'blue', expired: 'amber' };

export function StandingNotice({ request: { state, status, quote, declineReason } }) {
  const { t } = useTranslation('quotes');
  const ending = status === 'cancelled' ? status : ['declined', 'closed'].find((one) => one === state);
  const standing = ending ?? (state === 'won' && quote.status !== 'sent' ? 'accepted' : quote?.status);
  if (!standing) return null;
  return (
    <Notice tone={TONES[standing] ?? 'grey'} title={state === 'declined' && declineReason}>
      {t(`standing.${standing}`)}
    </Notice>
  );
}

export function OwnQuote({ request: { reference, quote, orders } }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const openPdf = useOpenQuotePdf();
  return (
    <>
      <Card title={joinFacts(t('editor.title'), quote.revision > 1 && t('request.revision', quote))}>
        <Facts items={[{ label: t('status.sent'), value: timeText(quote.createdAt) }, ...termFacts(quote)]} />
        <Divider />
        <Facts items={sumFacts(quote)} />
      </Card>
      <ListCard>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            icon="cube"
            title={order.reference}
            subtitle={joinFacts(t('lines', { count: order.lineCount }), moneyText(order.payable, order.currency))}
            trailing={<StatusBadge status={order.status} />}
            onPress={() => navigation.navigate('Order', { id: order.id })}
          />
        ))}
        <ListRow
          icon="document-text"
          title={t('request.quotePdf')}
          onPress={() => openPdf(quote, t('request.pdfName', { reference }))}
        />
      </ListCard>
    </>
  );
}
