import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { formatQuantity, parseQuantity } from '#domain/money.js';
import { colors, fonts, maxFontScale, tones, type } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Stack } from '../layout/Stack';
import { boxStyles } from './Input';
import { useTypedNumber, WhichNumber } from './NumberField';

const ONE = parseQuantity('1');

/** A lone plus while `value` is null, then minus, the quantity and plus. It hands on only a quantity above 0, or null. */
export function QuantityStepper({ name, value, onChange }) {
  const { t } = useTranslation();
  // Held here while it is no quantity, so that the box stays while its number is being retyped.
  const [unfinished, setUnfinished] = useState();
  const [isFocused, setFocused] = useState(false);
  const number = useTypedNumber({ value: unfinished === undefined ? value : unfinished, onChange: take });
  const quantity = parseQuantity(value) ?? 0n;

  function take(next) {
    const isQuantity = parseQuantity(next) > 0n;
    setUnfinished(isQuantity ? undefined : next);
    if (isQuantity) onChange(next);
  }

  function step(by) {
    setUnfinished(undefined);
    onChange(quantity + by > 0n ? formatQuantity(quantity + by) : null);
  }

  function leave() {
    setFocused(false);
    number.settle();
    if (unfinished === '0') step(-quantity);
    else if (!number.choices) setUnfinished(undefined);
  }

  const isEmpty = quantity === 0n;
  return (
    <Stack gap={4}>
      <View style={!isEmpty && boxStyles.box}>
        {!isEmpty && (
          <>
            <IconButton plain icon="remove" label={t('quantity.less', { name })} onPress={() => step(-ONE)} />
            <TextInput
              aria-label={t('quantity.of', { name })}
              inputMode="decimal"
              maxFontSizeMultiplier={maxFontScale.fixedSize}
              value={number.text}
              onChangeText={number.type}
              onFocus={() => setFocused(true)}
              onBlur={leave}
              style={[styles.input, isFocused && styles.focused]}
            />
          </>
        )}
        <IconButton
          plain={!isEmpty}
          icon="add"
          label={t(isEmpty ? 'quantity.add' : 'quantity.more', { name })}
          onPress={() => step(ONE)}
        />
      </View>
      <WhichNumber choices={number.choices} onChoose={take} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 48,
    height: 44,
    padding: 0,
    color: colors.ink,
    fontFamily: fonts.textStrong,
    fontSize: type.field.fontSize,
    textAlign: 'center',
  },
  focused: { color: colors.navy, backgroundColor: tones.navy.ground },
});
