import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  BarChart,
  Button,
  Card,
  Columns,
  dayText,
  Facts,
  Grid,
  IconText,
  joinFacts,
  ListCard,
  ListRow,
  Loaded,
  LoadedScreen,
  Row,
  Screen,
  Section,
  StatTile,
  Text,
  useIsPhone,
} from '../../components';
import { useCompanyPage, useCompanyReviews } from '../../hooks/reviews';
import { ReviewRow } from './ReviewRow';

function TrackRecord({ company: { ratingAvg, ratingCount, deliveries, shipments } }) {
  const { t } = useTranslation('companies');
  if (ratingCount === 0 && !deliveries && !shipments) return null;

  const share = (name, icon, value, note) => (
    <StatTile label={t(name)} icon={icon} value={t('percent', { value })} note={note} />
  );
  return (
    <Grid deskColumns={4} gap={10}>
      <StatTile
        label={t('ratingTitle')}
        icon="star"
        value={ratingAvg?.toFixed(1) ?? '–'}
        note={ratingCount > 0 ? t('reviewCount', { count: ratingCount }) : t('notRated')}
      />
      {deliveries &&
        share('onTimeInFull', 'checkmark-done', deliveries.onTimeInFullPercent, t('ofDeliveries', deliveries))}
      {deliveries && share('onTime', 'time', deliveries.onTimePercent, t('onTimeNote'))}
      {deliveries && share('inFull', 'cube', deliveries.inFullPercent, t('inFullNote'))}
      {shipments && share('shipmentsOnTime', 'airplane', shipments.onTimePercent, t('ofShipments', shipments))}
    </Grid>
  );
}

function About({ company: { countryName, createdAt, roles, ports, ratingCount, starCounts } }) {
  const { t } = useTranslation('companies');
  const isPhone = useIsPhone();
  const bars = [5, 4, 3, 2, 1].map((count) => ({ label: t('rating.stars', { count }), value: starCounts[count] ?? 0 }));
  return (
    <>
      <Card title={t('about')}>
        <Facts
          items={[
            { label: t('country'), value: countryName },
            { label: t('since'), value: dayText(createdAt) },
          ]}
        />
      </Card>
      {roles.includes('supplier') && (
        <Card title={t('ports')}>
          {ports.length === 0 && <Text tone="soft">{t('noPorts')}</Text>}
          {ports.length > 0 && (
            <Row gap={12} wrap>
              {ports.map(({ code, name }) => (
                <IconText key={code} icon="location" tone="ink">
                  {name}
                </IconText>
              ))}
            </Row>
          )}
        </Card>
      )}
      {!isPhone && ratingCount > 1 && (
        <Card title={t('byStars')}>
          <BarChart horizontal label={t('byStars')} bars={bars} />
        </Card>
      )}
    </>
  );
}

function Reviews({ reviews }) {
  const { t } = useTranslation('companies');
  return (
    <Section title={t('reviews')}>
      <Loaded query={{ ...reviews, isOutdated: false }}>
        {({ total }) => (
          <ListCard>
            {total === 0 && <ListRow icon="star" title={t('rating.none')} subtitle={t('noReviewsHelp')} />}
            {reviews.items.map((review) => (
              <ReviewRow key={review.id} review={review} />
            ))}
          </ListCard>
        )}
      </Loaded>
      {reviews.hasMore && <Button kind="secondary" label={t('list.more')} onPress={reviews.loadMore} />}
    </Section>
  );
}

export function CompanyScreen({ route, navigation }) {
  const { t } = useTranslation('companies');
  const query = useCompanyPage(route.params.id);
  const reviews = useCompanyReviews(route.params.id);
  const requestQuote = {
    label: t('requestQuote'),
    onPress: () => navigation.navigate('RequestEditor', { supplierId: route.params.id }),
  };

  return (
    <LoadedScreen query={query} title={t('title')}>
      {(company) => (
        <Screen
          overline={joinFacts(...company.roles.map((role) => t(`role.${role}`)))}
          title={company.name}
          footer={company.actions.includes('requestQuote') && <ActionBar primary={requestQuote} />}
          onRefresh={() => Promise.all([query.refetch(), reviews.refetch()])}
        >
          <TrackRecord company={company} />
          <Columns sideFirst side={<About company={company} />}>
            <Reviews reviews={reviews} />
          </Columns>
        </Screen>
      )}
    </LoadedScreen>
  );
}
