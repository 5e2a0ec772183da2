import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ListRow, Stack } from '../../components';
import { lowestFor } from './choice';
import { LineOffers } from './LineOffers';

const OFFERS_SHOWN = 3;
const idOf = ({ id }) => id;

const LineCard = memo(function LineCard({ onOpenLine, ...line }) {
  const { t } = useTranslation('compare');
  const { comparison, position, pick } = line;
  const priced = comparison.quotes.filter(({ lines }) => lines[position].unitPrice);
  const [lowest] = lowestFor(comparison, comparison.lines[position], position);
  const shown = priced.filter(({ id }, rank) => rank < OFFERS_SHOWN || id === pick || id === lowest);
  const open = () => onOpenLine(position);
  return (
    <LineOffers {...line} quotes={shown} onOpen={open}>
      {priced.length === 0 && <ListRow title={t('line.noOffers')} />}
      {shown.length < priced.length && <ListRow title={t('line.allOffers', { count: priced.length })} onPress={open} />}
    </LineOffers>
  );
});

export const ByLine = ({ comparison, choice, lastPrices, onOpenLine, children }) => (
  <FlatList
    data={comparison.lines}
    keyExtractor={idOf}
    initialNumToRender={5}
    windowSize={7}
    contentContainerStyle={styles.cards}
    ListHeaderComponent={<Stack>{children}</Stack>}
    renderItem={({ item, index }) => (
      <LineCard
        {...{ comparison, onOpenLine }}
        position={index}
        pick={choice.picks[index]}
        quantity={choice.quantities[index]}
        lastPaid={lastPrices?.get(item.id)}
        onToggle={choice.toggle}
      />
    )}
  />
);

const styles = StyleSheet.create({ cards: { gap: 10, paddingBottom: 12 } });
