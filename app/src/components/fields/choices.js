import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Chips } from '../controls/Chips';
import { Tick } from '../controls/Tick';
import { Touchable } from '../controls/Touchable';
import { ListRow } from '../display/ListRow';
import { Star, STAR_COUNTS } from '../display/Stars';
import { ListCard } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Field, FieldNote, formField } from './Field';
import { OptionRow } from './OptionRow';
import { toggled } from './SelectField';

export const SwitchField = formField(function SwitchControl({ label, hint, error, value, onChange, ...row }) {
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <Stack gap={0}>
      <OptionRow
        role="switch"
        title={label}
        note={hint}
        trailing={track}
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        {...row}
      />
      <FieldNote error={error} />
    </Stack>
  );
});

/** A few choices that are all in view: radio buttons or, with `multiple`, checkboxes. */
export const ChoiceField = formField(function ChoiceControl({ options, multiple, value, onChange, ref, ...field }) {
  const chosen = multiple ? (value ?? []) : [value];
  return (
    <Field {...field}>
      <ListCard role={multiple ? 'group' : 'radiogroup'} aria-label={field.label}>
        {options.map((option, index) => (
          <ListRow
            key={option.value}
            ref={index === 0 ? ref : undefined}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(option.value)}
            icon={option.icon}
            tone={chosen.includes(option.value) ? 'navy' : undefined}
            title={option.label}
            subtitle={option.disabledReason || option.note}
            disabled={Boolean(option.disabledReason)}
            trailing={!option.disabledReason && <Tick square={multiple} checked={chosen.includes(option.value)} />}
            onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
          />
        ))}
      </ListCard>
    </Field>
  );
});

/** One choice of a few short words, as chips. */
export const ChipsField = formField(function ChipsControl({ options, value, onChange, ...field }) {
  return (
    <Field {...field}>
      <Chips wrap label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
});

export const StarsField = formField(function StarsControl({ value, onChange, ...field }) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Row gap={0} role="radiogroup" aria-label={field.label}>
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            label={t('rating.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Star filled={count <= value} size={28} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
});

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.navy },
  knob: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.card },
  star: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
