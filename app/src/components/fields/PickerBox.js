import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../theme';
import { Chip } from '../controls/Chips';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Field } from './Field';
import { boxStyles } from './Input';

/** Looks like an input, shows what was chosen, and opens a sheet. */
export function PickerBox({ label, text, placeholder, icon, hasChevron = true, invalid, onOpen, onClear, ref }) {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('field.choose'));
  const canClear = Boolean(onClear && text);
  return (
    <View style={[boxStyles.box, invalid && boxStyles.invalid]}>
      <Touchable ref={ref} label={`${label}: ${shown}`} aria-haspopup="dialog" onPress={onOpen} style={styles.opener}>
        {icon && <Icon name={icon} size={18} />}
        <Text variant="field" grow lines={2} tone={text ? 'ink' : 'faint'}>
          {shown}
        </Text>
        {!canClear && hasChevron && <Icon name="chevron-down" size={16} />}
      </Touchable>
      {canClear && <IconButton plain icon="close" label={t('field.clear', { label })} onPress={onClear} />}
    </View>
  );
}

/** A PickerBox under its label or, as a list's filter, a `chip`. */
export function PickerOpener({ label, optional, action, hint, error, chip, onClear, children, ...box }) {
  if (chip) {
    return (
      <Chip
        icon={box.icon ?? 'funnel'}
        label={box.text || label}
        aria-label={box.text ? `${label}: ${box.text}` : label}
        aria-haspopup="dialog"
        selected={Boolean(box.text)}
        onPress={box.onOpen}
      />
    );
  }
  return (
    <Field {...{ label, optional, action, hint, error }}>
      <PickerBox label={label} invalid={error} onClear={optional && onClear} {...box} />
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radius.control - 1,
  },
});
