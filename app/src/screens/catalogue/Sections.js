import { useTranslation } from 'react-i18next';
import { Chip, Grid, joinFacts, ListCard, ListRow, Loaded, Row, Section, useBreakpointValue } from '../../components';
import { useSections } from '../../hooks/catalogue';
import { BannerStrip } from '../banners/BannerStrip';
import { LongPage } from '../requests/LongPage';
import { BOUGHT } from './Results';

function splitIntoColumns(items, columnCount) {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: columnCount }, (_, index) => items.slice(index * rowCount, (index + 1) * rowCount));
}

/** What the catalogue shows before anything is typed. */
export function Sections({ recent, onSearch, onShelf, children }) {
  const { t } = useTranslation('catalogue');
  const sections = useSections();
  const columns = splitIntoColumns(sections.items, useBreakpointValue({ phone: 1, tablet: 2, desk: 3 }));

  const head = (
    <>
      {children}
      {recent.searches.length > 0 && (
        <Section title={t('recent')} action={{ label: t('action.clear'), onPress: recent.clear }}>
          <Row wrap gap={0} style={{ columnGap: 6 }}>
            {recent.searches.map((text) => (
              <Chip key={text} icon="time" label={text} onPress={() => onSearch(text)} />
            ))}
          </Row>
        </Section>
      )}
      <ListCard>
        <ListRow icon="repeat" title={t('bought')} subtitle={t('boughtNote')} onPress={() => onShelf(BOUGHT)} />
      </ListCard>
      <BannerStrip />
      <Section title={t('sections')}>
        <Loaded query={sections}>
          {() => (
            <Grid columns={columns.length}>
              {columns.map((column, index) => (
                <ListCard key={index}>
                  {column.map(({ category, title, count }) => (
                    <ListRow
                      key={category}
                      title={title}
                      subtitle={joinFacts(t('sectionNumber', { category }), t('items', { count }))}
                      onPress={() => onShelf(category)}
                    />
                  ))}
                </ListCard>
              ))}
            </Grid>
          )}
        </Loaded>
      </Section>
    </>
  );
  return <LongPage head={head} />;
}
