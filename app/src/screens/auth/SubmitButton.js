import { Button, Notice, Stack } from '../../components';

export function SubmitButton({ form, label }) {
  return (
    <Stack style={{ marginTop: 6 }}>
      {Boolean(form.refusal) && <Notice tone="red">{form.refusal}</Notice>}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
