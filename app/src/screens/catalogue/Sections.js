import { useTranslation } from 'react-i18next';
import { Chip, Grid, joinFacts, ListCard, ListRow, Loaded, Row, Section, useIsDesk } from '../../components';
import { useSections } from '../../hooks/catalogue';
import { BannerStrip } from '../banners/BannerStrip';
import { LongPage } from '../requests/LongPage';
import { BOUGHT } from './Results';

/** What the catalogue shows before anything is typed. */
export function Sections({ recent, onSearch, onShelf, children }) {
  const { t } = useTranslation('catalogue');
  const sections = useSections();
  const half = Math.ceil(sections.items.length / 2);
  const columns = useIsDesk() ? [sections.items.slice(0, half), sections.items.slice(half)] : [sections.items];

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
