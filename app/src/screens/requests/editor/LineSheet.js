import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isStarterCode } from '#domain/itemCodes.js';
import { typedLineSchema } from '#domain/schemas/rfqLine.js';
import { ActionBar, confirm, Grid, Notice, NumberField, Sheet, TextField, UnitField } from '../../../components';
import { newLine } from '../../../hooks/requestDraft';

/** The catalogue's name goes with the code. Any other line is named by its description. */
function changed(line, values) {
  const keepsName =
    values.itemCode &&
    values.itemCode === line.itemCode &&
    (isStarterCode(line.itemCode) || line.name !== line.description);
  return { ...line, ...values, name: keepsName ? line.name : values.description };
}

/** Edits a line. One that has no `id` yet is new, and may bring a code. */
export function LineSheet({ line, offersAnother, onSave, onRemove, onClose }) {
  const { t } = useTranslation('requests');
  const [added, setAdded] = useState(null);
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(typedLineSchema(line.itemCode)),
    defaultValues: {
      description: line.description ?? '',
      qty: line.qty ?? null,
      unit: line.unit ?? 'piece',
      remark: line.remark ?? '',
      itemCode: line.itemCode ?? '',
    },
  });
  const { isDirty } = formState;

  const save = handleSubmit((values) => {
    onSave(line.id ? changed(line, values) : newLine(values));
    onClose();
  });

  const saveAndGoOn = handleSubmit((values) => {
    onSave(newLine(values));
    setAdded(values.description);
    setFocus('description');
    reset();
  });

  async function close() {
    const question = {
      title: t('outbox:leave.title'),
      message: t('outbox:leave.message'),
      confirmLabel: t('outbox:leave.confirm'),
    };
    if (!isDirty || (await confirm({ ...question, destructive: true }))) onClose();
  }

  async function remove() {
    const question = { title: t('line.removeQuestion', { name: line.name }), confirmLabel: t('action.remove') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    onRemove();
    onClose();
  }

  const secondary = line.id
    ? { label: t('line.remove'), tone: 'red', onPress: remove }
    : offersAnother && { label: t('line.addAnother'), onPress: () => saveAndGoOn() };

  return (
    <Sheet
      title={line.id ? line.name : t('editor.typeLine')}
      onShow={() => line.id || setFocus('description')}
      onClose={close}
      footer={
        <ActionBar
          secondary={secondary}
          primary={{ label: t(line.id ? 'line.save' : 'line.add'), onPress: () => save() }}
        />
      }
    >
      {added && <Notice tone="green">{t('line.added', { name: added })}</Notice>}
      <TextField
        control={control}
        name="description"
        label={t('field.description')}
        placeholder={t('line.descriptionHint')}
      />
      <Grid>
        <NumberField
          control={control}
          name="qty"
          label={t('field.qty')}
          onSubmit={() => (offersAnother ? saveAndGoOn() : save())}
        />
        <UnitField control={control} name="unit" label={t('field.unit')} />
      </Grid>
      <TextField
        control={control}
        name="remark"
        optional
        label={t('field.remark')}
        placeholder={t('line.remarkHint')}
      />
      <TextField
        control={control}
        name="itemCode"
        optional
        kind="code"
        label={t(isStarterCode(line.itemCode) ? 'field.catalogueCode' : 'field.impaCode')}
      />
    </Sheet>
  );
}
