import { useTranslation } from 'react-i18next';
import { bannerDays } from '#domain/banners.js';
import { addDays } from '#domain/days.js';
import { BarChart, Card, Grid, shortDayText, StatTile } from '../../components';

export function Reach({ banner }) {
  const { t } = useTranslation('banners');
  const { views, taps, daily, startDate } = banner;
  const viewsOn = new Map(daily.map((counts) => [counts.day, counts.views]));
  const days = Array.from({ length: bannerDays(banner) }, (_, index) => addDays(startDate, index));
  const bars = days.map((day) => {
    const count = viewsOn.get(day) ?? 0;
    return { label: shortDayText(day), value: count, text: t('count.views', { count }) };
  });

  return (
    <>
      <Grid gap={10}>
        <StatTile icon="eye" label={t('reach.views')} value={views} note={t('reach.once')} />
        <StatTile
          icon="hand-left"
          label={t('reach.taps')}
          value={taps}
          note={views > 0 && t('reach.rate', { percent: Math.round((taps / views) * 100) })}
        />
      </Grid>
      {views > 0 && (
        <Card title={t('reach.byDay')}>
          <BarChart label={t('reach.byDay')} bars={bars} />
        </Card>
      )}
    </>
  );
}
