import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseQuantity } from '#domain/money.js';
import {
  ActionBar,
  Button,
  Chips,
  joinFacts,
  LoadedScreen,
  Notice,
  Screen,
  Section,
  Sheet,
  Stack,
  Text,
  TextField,
  toast,
} from '../../../components';
import { useReceiptForm } from '../../../hooks/deliveries';
import { useFreshOrder } from '../../../hooks/orders';
import { stillAwaited } from '../../../hooks/unsentPapers';
import { useLeaveWarning } from '../../../offline/useLeaveWarning';
import { FileSources } from '../../documents/FileSources';
import { PickedFiles } from '../../documents/PickedFiles';
import { NothingToDo } from '../NothingToDo';
import { CountedLines } from './CountedLines';
import { SignaturePad } from './Signature';

const WITHOUT_NOTE = 'none';

function SignatureSheet({ form, hasNote, onClose }) {
  const { t } = useTranslation('orders');
  const { lines, signerName } = form.getValues();
  const received = ({ index }) => parseQuantity(lines[index].qtyReceived);
  const summary = hasNote
    ? t('sign.differs', { count: form.rows.filter((row) => received(row) !== row.expected).length })
    : t('sign.received', { count: form.rows.filter(received).length });
  return (
    <Sheet
      title={t('sign.sheetTitle')}
      scroll={false}
      onClose={onClose}
      footer={
        <ActionBar
          error={!form.formState.errors.signature && form.refusal}
          primary={{ label: t('sign.submit'), onPress: form.submit }}
        />
      }
    >
      <Text tone="soft">{summary}</Text>
      <Stack style={{ paddingBottom: 12 }}>
        <SignaturePad control={form.control} name="signature" label={signerName} />
      </Stack>
    </Sheet>
  );
}

function ReceiptForm({ order, note, onPaper, header, onDone, children }) {
  const { t } = useTranslation('orders');
  const [files, setFiles] = useState([]);
  const [isSigning, setSigning] = useState(false);
  const isDone = useRef(false);
  useLeaveWarning(files.length > 0, () => isDone.current);

  function finish() {
    isDone.current = true;
    toast.success(t('sign.saved'));
    onDone();
  }

  const form = useReceiptForm({ order, note, onPaper, files, onDone: finish });
  const expectedRows = form.rows.filter(({ expected }) => expected > 0n);
  const [showsAll, setShowsAll] = useState(() =>
    form.rows.some(({ expected, index }) => expected === 0n && form.getValues(`lines.${index}.qtyReceived`) !== '0'),
  );

  async function askForSignature() {
    // A signature stands for one count, so it is given anew each time.
    form.setValue('signature', '');
    setSigning(await form.trigger(['lines', 'signerName', 'remark'], { shouldFocus: true }));
  }

  const primary = onPaper
    ? { label: t('paper.submit'), onPress: form.submit, disabledReason: files.length === 0 && t('paper.needed') }
    : { label: t('sign.next'), icon: 'create', onPress: askForSignature };

  return (
    <Screen {...header} width="form" footer={<ActionBar error={onPaper && form.refusal} primary={primary} />}>
      {children}
      {!note && <Notice tone="blue">{t('sign.withoutNoteHelp')}</Notice>}
      {order.side === 'supplier' && <Notice tone="blue">{t(onPaper ? 'paper.help' : 'sign.onSuppliersPhone')}</Notice>}
      <CountedLines
        form={form}
        rows={showsAll ? form.rows : expectedRows}
        field="qtyReceived"
        expectedAs={note ? 'count.onNote' : 'count.outstanding'}
      />
      {!showsAll && expectedRows.length < form.rows.length && (
        <Button kind="link" compact label={t('sign.otherLines')} onPress={() => setShowsAll(true)} />
      )}
      <Section title={t(onPaper ? 'paper.title' : 'receipt.photos')}>
        <PickedFiles files={files} onChange={setFiles} />
        <FileSources imagesOnly={!onPaper} onPick={(file) => setFiles((picked) => [...picked, file])} />
      </Section>
      <TextField control={form.control} name="remark" optional label={t('remark')} hint={t('sign.remarkHint')} />
      <TextField control={form.control} name="signerName" kind="name" optional={onPaper} label={t('sign.name')} />
      {isSigning && <SignatureSheet form={form} hasNote={Boolean(note)} onClose={() => setSigning(false)} />}
    </Screen>
  );
}

/** The deliveries that can be signed for: the notes that nobody has signed first, then goods that have no note. */
function deliveriesOf({ deliveryNotes, actions, lines, receipts }) {
  const notes = deliveryNotes.filter((note) => note.actions.includes('sign'));
  const withoutNote = actions.includes('sign') && lines.some(stillAwaited({ receipts })) ? [{ id: WITHOUT_NOTE }] : [];
  return [...notes.filter(({ signedBy }) => !signedBy), ...withoutNote, ...notes.filter(({ signedBy }) => signedBy)];
}

function DeliveryChoice({ order, noteId, title, ...form }) {
  const { t } = useTranslation('orders');
  const deliveries = deliveriesOf(order);
  // Held as it was chosen, so that a note which arrives or changes during the count does not start it over.
  const [chosen, setChosen] = useState(noteId ? deliveries.find(({ id }) => id === noteId) : deliveries[0]);
  const lateArrival = !chosen && deliveries.find(({ id }) => !noteId || id === noteId);
  if (lateArrival) setChosen(lateArrival);

  const header = { title, overline: joinFacts(chosen?.reference ?? order.reference, order.vessel.name) };
  if (!chosen) return <NothingToDo {...header} message={t('sign.notNow')} />;
  return (
    <ReceiptForm
      key={chosen.id}
      order={order}
      note={chosen.id === WITHOUT_NOTE ? null : chosen}
      header={header}
      {...form}
    >
      {!noteId && deliveries.length > 1 && (
        <Chips
          label={t('sign.which')}
          options={deliveries.map(({ id, reference }) => ({ value: id, label: reference ?? t('sign.withoutNote') }))}
          value={chosen.id}
          onChange={(id) => setChosen(deliveries.find((delivery) => delivery.id === id))}
        />
      )}
    </ReceiptForm>
  );
}

export function SignForDeliveryScreen({ route, navigation, onPaper }) {
  const { t } = useTranslation('orders');
  const { id, noteId } = route.params;
  const title = t(onPaper ? 'paper.title' : 'sign.action');
  return (
    <LoadedScreen query={useFreshOrder(id)} title={title} width="form">
      {(order) => <DeliveryChoice {...{ order, noteId, title, onPaper }} onDone={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}

export const StampedPaperScreen = (props) => <SignForDeliveryScreen {...props} onPaper />;
