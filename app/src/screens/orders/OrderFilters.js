import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ORDER_STATUSES } from '#domain/orders.js';
import { Chip, SelectField, useIsDesk } from '../../components';
import { useOrderFilters } from '../../hooks/orders';
import { sizes } from '../../theme';

export const NO_FILTERS = {
  status: undefined,
  atRisk: undefined,
  vesselId: undefined,
  port: undefined,
  portCallId: undefined,
};

/** Wraps on the desk and scrolls horizontally on a phone, like `Chips`. */
function ChipRow({ children }) {
  if (useIsDesk()) return <View style={styles.wrapping}>{children}</View>;
  return (
    <View style={styles.scrolling}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function OrderFilters({ side, filters, onChange }) {
  const { t } = useTranslation('orders');
  const { vessels, ports } = useOrderFilters(side);
  const choices = {
    status: [
      ...['open', 'under_way'].map((value) => ({ value, label: t(`list.group.${value}`) })),
      ...ORDER_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
    ],
    vesselId: vessels.map(({ id, name }) => ({ value: id, label: name })),
    port: ports.map(({ code, name }) => ({ value: code, label: name })),
  };
  const useful = Object.entries(choices).filter(([name, options]) => options.length > 1 || filters[name]);

  return (
    <ChipRow>
      <Chip
        label={t('list.all')}
        selected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <Chip
        label={t('atRisk')}
        selected={Boolean(filters.atRisk)}
        onPress={() => onChange({ atRisk: filters.atRisk ? undefined : 'true' })}
      />
      {useful.map(([name, options]) => (
        <SelectField
          key={name}
          chip
          label={t(`list.filter.${name}`)}
          options={options}
          labelOf={(value) => options.find((option) => option.value === value)?.label ?? t(`list.filter.${name}`)}
          value={filters[name] ?? null}
          onChange={(value) => onChange({ [name]: value ?? undefined })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the chips' touch area, which is taller than they are drawn.
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6, marginVertical: -6 },
  scrolling: { marginHorizontal: -sizes.gutter, marginVertical: -6 },
  scrollContent: { columnGap: 6, paddingHorizontal: sizes.gutter },
});
