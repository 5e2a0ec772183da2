import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readTypedNumber } from '#domain/typedNumber.js';
import { maxFontScale } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Row, Stack } from '../layout/Stack';
import { padDecimals } from '../text/format';
import { Text } from '../text/Text';
import { Field, formField } from './Field';
import { boxStyles, Input } from './Input';

const DECIMAL = /^\d+(\.\d+)?$/;
const ARROWS = { ArrowDown: 1, ArrowUp: -1 };

// Text that is not yet one number is handed on as typed, so that a schema refuses it and nothing is dropped unseen.
function valueOf(text, integer) {
  const { value, choices } = readTypedNumber(text);
  const number = integer && choices ? choices.at(-1) : value;
  if (number === undefined) return text.trim() || null;
  return integer ? Number(number) : number;
}

/** Shows what is being typed until the field is left, or until `value` is changed from elsewhere. */
export function useTypedNumber({ value, onChange, integer, decimals = 0 }) {
  const [typed, setTyped] = useState(null);
  const isNumber = DECIMAL.test(value);
  const settled = isNumber ? padDecimals(value, decimals) : String(value ?? '');

  return {
    text: typed && String(typed.value ?? '') === String(value ?? '') ? typed.text : settled,
    choices: isNumber ? undefined : readTypedNumber(settled).choices,
    isUnreadable: !typed && !isNumber && settled !== '',
    settle: () => setTyped(null),
    type(text) {
      const next = valueOf(text, integer);
      setTyped({ text, value: next });
      onChange(next);
    },
  };
}

export function WhichNumber({ choices, onChoose }) {
  const { t } = useTranslation();
  if (!choices) return null;
  return (
    <Stack gap={4}>
      <Text variant="small" tone="amber" role="alert">
        {t('field.whichNumber')}
      </Text>
      <Row gap={4} wrap>
        {choices.map((choice) => (
          <Touchable key={choice} onPress={() => onChoose(choice)} style={[boxStyles.box, styles.choice]}>
            <Text strong>{choice}</Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

/** A number box with no label above it. Its value is a decimal string, with `integer` a number, and null when empty. */
export function NumberInput({
  value,
  onChange,
  integer,
  decimals,
  column,
  row,
  width,
  invalid,
  onBlur,
  onSubmit,
  ref,
  ...input
}) {
  const number = useTypedNumber({ value, onChange, integer, decimals });
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  useEffect(() => column?.add(row, inputRef.current), [column, row]);

  function leave() {
    number.settle();
    onBlur?.();
  }

  function submit() {
    if (number.choices) return;
    column?.move(row, 1);
    onSubmit?.();
  }

  function moveByArrow(event) {
    const direction = ARROWS[event.nativeEvent.key];
    if (!direction) return;
    event.preventDefault();
    column.move(row, direction);
  }

  return (
    <Stack gap={4} style={{ width }}>
      <Input
        ref={inputRef}
        mono
        align="right"
        inputMode={integer ? 'numeric' : 'decimal'}
        autoComplete="off"
        maxFontSizeMultiplier={width ? maxFontScale.fixedSize : maxFontScale.body}
        invalid={invalid || number.isUnreadable}
        value={number.text}
        onChangeText={number.type}
        onBlur={leave}
        onSubmitEditing={submit}
        {...(column && { enterKeyHint: 'next', blurOnSubmit: false, onKeyPress: moveByArrow })}
        {...input}
      />
      <WhichNumber choices={number.choices} onChoose={onChange} />
    </Stack>
  );
}

export const NumberField = formField(function NumberControl({ label, optional, action, hint, error, ...input }) {
  return (
    <Field {...{ label, optional, action, hint, error }}>
      <NumberInput label={label} align="left" invalid={error} {...input} />
    </Field>
  );
});

const styles = StyleSheet.create({ choice: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6 } });
