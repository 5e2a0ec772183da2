import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { POINTS } from '#domain/points.js';
import { HAS_ENDED } from '#domain/reviews.js';
import { Button, ListCard, ListRow, Section } from '../../components';
import { useRecordReviews } from '../../hooks/reviews';
import { useRole } from '../../navigation/useRole';
import { ReviewRow } from './ReviewRow';

/** The Rate button and both sides' reviews of an `order`, a `shipment` or a `fixture`. Before its end it draws nothing. */
export function RecordReviews({ type, record }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const subject = { type, id: record.id };
  const isOffice = useRole().role !== 'crew';
  const { data, items } = useRecordReviews(isOffice && HAS_ENDED[type](record) && subject);
  const canRate = data?.actions.includes('review') && !items.some(({ isUnsent }) => isUnsent);
  if (!canRate && items.length === 0) return null;

  return (
    <Section title={t('reviews')}>
      <ListCard>
        {canRate && (
          <ListRow
            title={t('review.prompt', { name: data.company.name })}
            subtitle={t('review.earns', { points: POINTS.review })}
            action={
              <Button
                kind="secondary"
                compact
                icon="star"
                label={t('review.rate')}
                onPress={() => navigation.navigate('Review', subject)}
              />
            }
          />
        )}
        {items.map((review) => (
          <ReviewRow key={review.id} review={review} />
        ))}
      </ListCard>
    </Section>
  );
}
