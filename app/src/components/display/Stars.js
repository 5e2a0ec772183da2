import { useTranslation } from 'react-i18next';
import { Row } from '../layout/Stack';
import { numberText } from '../text/format';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

export const Star = ({ filled, size }) => (
  <Icon name={filled ? 'star-filled' : 'star'} size={size} tone={filled ? 'ink' : 'outline'} />
);

/** The stars of one review. */
export function Stars({ value }) {
  const { t } = useTranslation();
  return (
    <Row gap={2} accessible role="img" aria-label={t('rating.stars', { count: value })}>
      {STAR_COUNTS.map((count) => (
        <Star key={count} filled={count <= value} size={14} />
      ))}
    </Row>
  );
}

/** A company's average and its number of reviews: ★ 4.8 (126). */
export function Rating({ value, count }) {
  const { t } = useTranslation();
  if (!value) return <Text variant="small">{t('rating.none')}</Text>;

  const average = Number(value).toFixed(1);
  return (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={t(count ? 'rating.fromReviews' : 'rating.average', { average, count })}
    >
      <Icon name="star-filled" size={11} tone="soft" />
      <Text variant="small">{count ? `${average} (${numberText(count)})` : average}</Text>
    </Row>
  );
}
