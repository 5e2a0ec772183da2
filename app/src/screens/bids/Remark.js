import { Stack, Text } from '../../components';

/** What someone wrote, under a label. Nothing is drawn for no text. */
export const Remark = ({ label, children }) =>
  Boolean(children) && (
    <Stack gap={2}>
      <Text variant="overline">{label}</Text>
      <Text selectable>{children}</Text>
    </Stack>
  );
