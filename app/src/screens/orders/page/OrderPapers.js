import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, joinFacts, ListCard, ListRow, moneyText, Section, shortDayText } from '../../../components';
import { useOpenDocument } from '../../../hooks/documents';
import { WaitingBadge } from '../../../offline/WaitingBadge';
import { InvoiceBadge } from '../../invoices/InvoiceBadge';

function NoteRow({ note }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const { id, reference, differences } = note;
  const differs = note.status !== 'void' && differences.length > 0;
  return (
    <ListRow
      icon="document-text"
      tone={differs ? 'amber' : undefined}
      title={reference ? t('note.named', { reference }) : t('note.title')}
      subtitle={joinFacts(
        shortDayText(note.date),
        t(note.status === 'void' ? 'status.void' : `signed.${note.signedBy ?? 'not'}`),
        differs && t('difference.short', { count: differences.length }),
      )}
      trailing={<WaitingBadge recordId={id} fallback={<WaitingBadge recordId={note.receiptIds.at(-1)} />} />}
      action={
        reference && (
          <Button
            kind="link"
            compact
            label={t('pdf')}
            aria-label={t('pdfOf', { reference })}
            onPress={() => openDocument({ path: `/delivery-notes/${id}/pdf`, name: `${reference}.pdf` })}
          />
        )
      }
      onPress={() => navigation.navigate('DeliveryNote', { id })}
    />
  );
}

export function OrderPapers({ order: { deliveryNotes, receipts, invoices } }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const withoutNote = receipts.filter(({ deliveryNoteId }) => !deliveryNoteId);
  return (
    <>
      {deliveryNotes.length + withoutNote.length > 0 && (
        <Section title={t('papers.deliveries')}>
          <ListCard>
            {deliveryNotes.map((note) => (
              <NoteRow key={note.id} note={note} />
            ))}
            {withoutNote.map(({ id, date, isUnsent }) => (
              <ListRow
                key={id}
                icon="create"
                title={t('signed.ship')}
                subtitle={joinFacts(shortDayText(date), t('receipt.withoutNote'))}
                trailing={isUnsent && <WaitingBadge recordId={id} />}
                onPress={() => navigation.navigate('Receipt', { id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {invoices.length > 0 && (
        <Section title={t('invoices:menu.Invoices')}>
          <ListCard>
            {invoices.map((invoice) => (
              <ListRow
                key={invoice.id}
                icon="receipt"
                title={t('invoices:title')}
                trailing={<InvoiceBadge invoice={invoice} />}
                {...(!invoice.isUnsent && {
                  title: t('invoices:named', { reference: invoice.reference }),
                  subtitle: joinFacts(
                    moneyText(invoice.payable, invoice.currency),
                    t('papers.due', { day: shortDayText(invoice.dueOn) }),
                  ),
                  onPress: () => navigation.navigate('Invoice', { id: invoice.id }),
                })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
