import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_MEGABYTES } from '#domain/documents.js';
import { kindOf } from '#domain/tickets.js';
import { ActionBar, Chip, confirm, Field, Notice, Row, Screen, TextField } from '../../components';
import { useTicketForm } from '../../hooks/tickets';
import { FileSources } from '../documents/FileSources';
import { PickedFiles } from '../documents/PickedFiles';

const USUAL_GROUNDS = {
  order: ['short', 'wrong', 'late', 'invoice', 'unpaid'],
  shipment: ['damaged', 'missing', 'late', 'charges'],
};

export function NewTicketScreen({ route: { params = {} }, navigation }) {
  const { t } = useTranslation('tickets');
  const [files, setFiles] = useState([]);
  const form = useTicketForm(params, files, ({ id }) => navigation.replace('Ticket', { id }));
  const { linkedType, linkedReference: reference } = params;
  const kind = kindOf({ linkedType });
  const isDispute = kind === 'dispute';

  async function raiseDispute() {
    const question = {
      title: t('form.confirmDispute', { reference }),
      message: t(`frozen.${linkedType}`),
      confirmLabel: t('form.raise'),
    };
    if ((await form.trigger()) && (await confirm(question))) await form.submit();
  }

  const primary = isDispute
    ? { label: t('form.raise'), onPress: raiseDispute }
    : { label: t('form.send'), onPress: form.submit };
  const setSubject = (subject) => () => form.setValue('subject', subject, { shouldDirty: true, shouldValidate: true });
  return (
    <Screen
      width="form"
      overline={reference ?? t('kind.support')}
      title={isDispute ? t(`form.dispute.${linkedType}`) : t('form.title')}
      footer={<ActionBar error={form.refusal} primary={primary} />}
    >
      {isDispute && <Notice title={t('form.whoReads')}>{t(`frozen.${linkedType}`)}</Notice>}
      {linkedType === 'fixture' && <Notice tone="grey">{t('form.fixtureIsShown')}</Notice>}
      <TextField control={form.control} name="subject" label={t('subject')} />
      {isDispute && (
        <Row wrap gap={0} style={{ columnGap: 6, marginVertical: -6 }}>
          {USUAL_GROUNDS[linkedType].map((ground) => (
            <Chip key={ground} label={t(`ground.${ground}`)} onPress={setSubject(t(`ground.${ground}`))} />
          ))}
        </Row>
      )}
      <TextField control={form.control} name="body" multiline label={t('form.body')} hint={t(`form.hint.${kind}`)} />
      <Field optional label={t('form.files')} hint={t('form.filesHint', { limit: DOCUMENT_MEGABYTES })}>
        <PickedFiles files={files} onChange={setFiles} />
        <FileSources onPick={(file) => setFiles((picked) => [...picked, file])} />
      </Field>
    </Screen>
  );
}
