import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionTitle } from '#domain/catalogueSections.js';
import { itemCodeLabel } from '#domain/itemCodes.js';
import { Chips, ListCard, ListRow, Notice, RecordList, Text, toast, unitText, useIsDesk } from '../../components';
import { useCatalogue } from '../../hooks/catalogue';
import { BannerStrip } from '../banners/BannerStrip';
import { LineSheet } from '../requests/editor/LineSheet';
import { ItemRow, ItemStepper } from './ItemRow';

/** A shelf is a section's two digits, or this. */
export const BOUGHT = 'bought';

const MOST_SECTION_CHIPS = 8;
const LONGEST_CHIP = 22;

function chipTitle(category) {
  const title = sectionTitle(category);
  return title.length > LONGEST_CHIP ? title.split(' and ')[0] : title;
}

function ShelfChips({ query, shelf = '', sections = [], onChange }) {
  const { t } = useTranslation('catalogue');
  const fullest = query ? [...sections].sort((one, other) => other.count - one.count).slice(0, MOST_SECTION_CHIPS) : [];
  const lacksChosen = shelf && shelf !== BOUGHT && !fullest.some(({ category }) => category === shelf);
  return (
    <Chips
      label={t('sections')}
      value={shelf}
      onChange={onChange}
      options={[
        { value: '', label: t(query ? 'list.all' : 'allSections') },
        lacksChosen && { value: shelf, label: sectionTitle(shelf) },
        { value: BOUGHT, label: t('bought') },
        ...fullest.map(({ category, count }) => ({ value: category, label: chipTitle(category), count })),
      ]}
    />
  );
}

export function Results({ query, shelf, basket, onShelf, onOpen, onUse }) {
  const { t } = useTranslation('catalogue');
  const results = useCatalogue({ q: query, ...(shelf === BOUGHT ? { bought: true } : { category: shelf }) });
  const [typedLine, setTypedLine] = useState(null);
  const { sections, understood, corrected, ignored = [], unknownCode } = results.data ?? {};
  // A search on a phone needs all the room that the keyboard leaves.
  const hasRoomForBanners = useIsDesk() || !query;
  const category = results.items[0]?.category;
  const asTyped = basket.isReady &&
    query && { label: t('addAsTyped'), onPress: () => setTypedLine({ description: query }) };

  function open({ code }) {
    onUse();
    onOpen(code);
  }

  function addTyped(line) {
    basket.add(line);
    toast.success(t('requests:line.added', { name: line.name }));
  }

  const empty = query
    ? {
        icon: 'search',
        title: t('noMatchTitle'),
        message: t('noMatchMessage'),
        action: asTyped,
        secondary: shelf && { label: t('searchAll'), onPress: () => onShelf('') },
      }
    : {
        icon: 'repeat',
        title: t('noneBoughtTitle'),
        message: t('noneBoughtMessage'),
        action: { label: t('browse'), onPress: () => onShelf('') },
      };

  return (
    <>
      {results.total > 0 && (
        <Text variant="small" role="status">
          {corrected && (
            <>
              {t('showing')} <Text strong>{understood}</Text>
              {' · '}
            </>
          )}
          {t('items', { count: results.total })}
        </Text>
      )}
      <ShelfChips {...{ query, shelf, sections }} onChange={onShelf} />
      {ignored.length > 0 && results.total > 0 && !unknownCode && (
        <Notice action={asTyped}>{t('ignored', { words: ignored.join(', ') })}</Notice>
      )}
      {results.error && asTyped && (
        <Notice tone="navy" action={asTyped}>
          {t('withoutSearch')}
        </Notice>
      )}
      {unknownCode && basket.isReady && (
        <ListCard>
          <ListRow
            icon="add"
            tone="navy"
            title={t('addImpa', { code: unknownCode })}
            subtitle={t('addImpaNote')}
            onPress={() => setTypedLine({ itemCode: unknownCode })}
          />
        </ListCard>
      )}
      {!(unknownCode && results.total === 0) && (
        <RecordList
          key={`${shelf}:${understood}`}
          label={t('menu.Catalogue')}
          list={results}
          empty={empty}
          keyOf={({ code }) => code}
          onOpen={open}
          renderRow={(item) => <ItemRow {...{ item, basket, onUse }} onOpen={open} />}
          columns={[
            { title: t('item'), flex: 3, render: ({ name }) => name },
            { title: t('code'), width: 104, mono: true, render: ({ code }) => itemCodeLabel(code) },
            { title: t('section'), flex: 2, render: ({ category }) => sectionTitle(category) },
            { title: t('unit'), width: 64, render: ({ unit }) => unitText(unit) },
            {
              title: t('quantityColumn'),
              width: 140,
              align: 'right',
              render: (item) => <ItemStepper {...{ item, basket, onUse }} />,
            },
          ]}
        />
      )}
      {category && hasRoomForBanners && <BannerStrip category={category} atFoot />}
      {typedLine && <LineSheet line={typedLine} onSave={addTyped} onClose={() => setTypedLine(null)} />}
    </>
  );
}
