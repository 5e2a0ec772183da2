import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Tick } from '../controls/Tick';
import { ErrorState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { ActionBar } from '../layout/ActionBar';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../text/Text';
import { OPTION_OVERHANG, OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

function NoOptions({ source, message }) {
  if (source?.error) return <ErrorState error={source.error} onRetry={source.refetch} />;
  if (source?.isLoading) return <Skeleton rows={3} />;
  return (
    <Text tone="soft" align="center" role="status" style={styles.none}>
      {message}
    </Text>
  );
}

/** The sheet of a select or a type-ahead picker. Enter in its search field takes the first match. */
export function OptionSheet({
  title,
  options,
  chosen,
  multiple,
  search,
  source,
  emptyMessage,
  onPick,
  onClear,
  onClose,
}) {
  const { t } = useTranslation();
  const searchRef = useRef(null);
  const done = multiple && { label: t('action.done'), onPress: onClose };
  const clear = onClear && chosen.length > 0 && { label: t('action.clear'), onPress: onClear };

  return (
    <Sheet
      title={title}
      scroll={false}
      tall={Boolean(search)}
      onShow={() => searchRef.current?.focus()}
      onClose={onClose}
      footer={
        (done || clear) && (
          <ActionBar note={multiple && t('field.chosen', { count: chosen.length })} primary={done} secondary={clear} />
        )
      }
    >
      {search && (
        <SearchField
          ref={searchRef}
          label={t('field.search')}
          blurOnSubmit={false}
          onSubmit={() => search.value && options.length > 0 && onPick(options[0])}
          {...search}
        />
      )}
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={40}
        windowSize={5}
        ListEmptyComponent={<NoOptions source={source} message={emptyMessage ?? t('field.noMatch')} />}
        renderItem={({ item: option }) => (
          <OptionRow
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(option.value)}
            title={option.label}
            note={option.disabledReason || option.note}
            tone={option.disabledReason ? 'faint' : 'ink'}
            disabled={Boolean(option.disabledReason)}
            trailing={
              <>
                {option.trailing}
                <Tick square={multiple} checked={chosen.includes(option.value)} />
              </>
            }
            onPress={() => onPick(option)}
          />
        )}
        style={styles.list}
        contentContainerStyle={styles.options}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -OPTION_OVERHANG },
  options: { paddingHorizontal: OPTION_OVERHANG, paddingBottom: sizes.gutter },
  none: { padding: 24 },
});
