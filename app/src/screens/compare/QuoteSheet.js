import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  dayText,
  Divider,
  Facts,
  joinFacts,
  ListCard,
  ListRow,
  Notice,
  Rating,
  Sheet,
  timeText,
} from '../../components';
import { useOpenQuotePdf, useSupplierThread } from '../../hooks/quotes';
import { Marks, sumFacts, termFacts } from '../quotes/lineParts';
import { canAccept } from './choice';
import { quoteMarks, refusalText } from './quoteParts';

/** One quote as its supplier wrote it, in its own currency. */
export function QuoteSheet({ comparison, quote, onChoose, onClose }) {
  const { t } = useTranslation('compare');
  const navigation = useNavigation();
  const openPdf = useOpenQuotePdf();
  const { request, currency } = comparison;
  const { supplier } = quote;
  const threadId = useSupplierThread(request.id, supplier.id).data?.threadId;

  function choose() {
    onChoose(quote);
    onClose();
  }

  const primary = {
    label: t('quote.chooseWhole'),
    disabledReason: !canAccept(quote) && refusalText(quote),
    onPress: choose,
  };
  return (
    <Sheet title={supplier.name} onClose={onClose} footer={<ActionBar primary={primary} />}>
      <Marks marks={quoteMarks(quote, comparison)} />
      {quote.leftOut.includes('late') && <Notice>{t('why.late')}</Notice>}
      <Card>
        <Facts
          items={[
            { label: t('quote.rating'), value: <Rating value={supplier.ratingAvg} count={supplier.ratingCount} /> },
            { label: t('quote.country'), value: supplier.countryName },
            {
              label: t('quote.received'),
              value: joinFacts(timeText(quote.createdAt), quote.revision > 1 && t('quotes:request.revision', quote)),
            },
            ...termFacts(quote),
          ]}
        />
        <Divider />
        <Facts
          items={[
            ...sumFacts(quote),
            quote.rateSetOn && {
              label: t('quote.rateOf', { day: dayText(quote.rateSetOn) }),
              value: t('quote.rate', { from: quote.currency, to: currency, rate: quote.rate }),
            },
          ]}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="document-text"
          title={t('quotes:request.quotePdf')}
          onPress={() => openPdf(quote, `${t('quotes:request.pdfName', request)} ${supplier.name}`)}
        />
        <ListRow
          icon="star"
          title={t('companies:openPage')}
          onPress={() => navigation.navigate('Company', { id: supplier.id })}
        />
        {threadId && (
          <ListRow
            icon="chatbubbles"
            title={t('quotes:request.messages')}
            onPress={() => navigation.navigate('Thread', { id: threadId })}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
