import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { Button } from '../controls/Button';
import { RecordCard } from '../display/ListRow';
import { EmptyState, ErrorState } from '../feedback/EmptyState';
import { OutdatedNotice } from '../feedback/Loaded';
import { Skeleton } from '../feedback/Skeleton';
import { Card, CARD_PADDING } from '../layout/Card';
import { FORM_LIST_PROPS } from '../layout/FormScrollView';
import { usePullToRefresh } from '../layout/Screen';
import { Divider, Row, Stack } from '../layout/Stack';
import { useIsDesk } from '../layout/breakpoints';
import { numberText } from '../text/format';
import { Text } from '../text/Text';
import { TableHead, TableRow } from './Table';

const CARDS_PER_SCREEN = 8;

const idOf = (item) => item.id;

function Pager({ list, style }) {
  const { t } = useTranslation();
  if (!list.hasMore) return null;
  return (
    <Row justify="between" style={[styles.pager, style]}>
      <Text variant="small">
        {t('list.shown', { shown: numberText(list.items.length), total: numberText(list.total) })}
      </Text>
      <Button kind="link" compact label={t('list.more')} busy={list.isLoadingMore} onPress={list.loadMore} />
    </Row>
  );
}

function Placeholder({ list, empty }) {
  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  return list.isLoading ? <Skeleton rows={5} /> : <EmptyState {...empty} />;
}

/**
 * A paged, virtualised list with all its states, which fills a `<Screen scroll={false}>`.
 * On the desk `columns` make it a table. Otherwise each item is a `card`, or a `renderRow` in one shared card.
 */
export function RecordList({ label, list, columns, card, renderRow, onOpen, empty, keyOf = idOf }) {
  const isTable = useIsDesk() && Boolean(columns);
  const refreshControl = usePullToRefresh(list.refetch);
  const scrolling = {
    data: list.items,
    keyExtractor: keyOf,
    initialNumToRender: 20,
    onEndReached: () => list.hasMore && !list.isLoadingMore && list.loadMore(),
    onEndReachedThreshold: 0.3,
    ...FORM_LIST_PROPS,
    refreshControl,
  };

  function body() {
    if (!list.items?.length) {
      return (
        <ScrollView
          tabIndex={Platform.select({ web: 0 })}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <Placeholder list={list} empty={empty} />
        </ScrollView>
      );
    }
    if (!isTable && card) {
      return (
        <FlatList
          {...scrolling}
          initialNumToRender={CARDS_PER_SCREEN}
          renderItem={({ item }) => <RecordCard onPress={onOpen && (() => onOpen(item))} {...card(item)} />}
          ListFooterComponent={<Pager list={list} />}
          tabIndex={onOpen ? undefined : 0}
          contentContainerStyle={styles.cards}
        />
      );
    }
    return (
      <Card flush style={styles.sheet}>
        {isTable ? (
          <View role="table" aria-label={label} style={styles.hugging}>
            <TableHead columns={columns} />
            <FlatList
              {...scrolling}
              role="rowgroup"
              renderItem={({ item }) => <TableRow columns={columns} item={item} onOpen={onOpen} />}
              tabIndex={onOpen ? undefined : 0}
              style={styles.hugging}
            />
          </View>
        ) : (
          <FlatList
            {...scrolling}
            renderItem={({ item, index }) => renderRow(item, index)}
            ItemSeparatorComponent={Divider}
            tabIndex={0}
            style={styles.hugging}
          />
        )}
        <Pager list={list} style={styles.ruled} />
      </Card>
    );
  }

  return (
    <Stack grow>
      <OutdatedNotice query={list} />
      {body()}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, paddingBottom: 8 },
  sheet: { flexShrink: 1, marginBottom: 12 },
  hugging: { flexGrow: 0, flexShrink: 1 },
  pager: { minHeight: sizes.touch, paddingHorizontal: CARD_PADDING },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
});
