import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

/** The label above a control, and its error or hint below. */
export function Field({ label, optional, action, hint, error, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Row align="end" style={{ marginTop: 2 }}>
        <Text variant="overline" grow>
          {optional ? t('field.optional', { label }) : label}
        </Text>
        {action && <Button kind="link" compact feedback="dim" {...action} />}
      </Row>
      {children}
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

export function FieldNote({ hint, error }) {
  if (error)
    return (
      <Text variant="small" tone="red" role="alert">
        {error}
      </Text>
    );
  return hint ? <Text variant="small">{hint}</Text> : null;
}

// An array's error may sit on the array or on one of its members.
const messageOf = (error) => error?.message ?? error?.root?.message ?? error?.find?.(Boolean)?.message;

/** Lets a field take either react-hook-form's `control` and `name`, or a plain `value` and `onChange`. */
export function formField(Control) {
  function BoundField({ control, name, onChange, ...rest }) {
    const {
      field: { value, onChange: store, onBlur, ref },
      fieldState,
    } = useController({ control, name });
    function change(next, ...details) {
      store(next);
      onChange?.(next, ...details);
    }
    return (
      <Control
        value={value}
        onChange={change}
        onBlur={onBlur}
        ref={ref}
        error={messageOf(fieldState.error)}
        {...rest}
      />
    );
  }

  return function FormField(props) {
    return props.control ? <BoundField {...props} /> : <Control {...props} />;
  };
}
