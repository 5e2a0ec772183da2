import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionTitle } from '#domain/catalogueSections.js';
import { sum } from '#domain/decimal.js';
import { formatMoney, parseMoney } from '#domain/money.js';
import {
  amountText,
  BarChart,
  Card,
  joinFacts,
  ListCard,
  ListRow,
  Loaded,
  Money,
  moneyText,
  Notice,
  Section,
  Text,
} from '../../../components';
import { useSpend } from '../../../hooks/fleet';
import { RatesSheet } from '../../profile/RatesSheet';

const MOST_SECTIONS = 6;

function withSmallestFolded(sections, currency) {
  if (sections.length <= MOST_SECTIONS) return sections;
  const rest = sum(sections.slice(MOST_SECTIONS - 1).map(({ amount }) => parseMoney(amount, currency)));
  return [...sections.slice(0, MOST_SECTIONS - 1), { category: 'rest', amount: formatMoney(rest, currency) }];
}

function Charts({ spend: { currency, total, months, sections, rates } }) {
  const { t } = useTranslation('fleet');
  if (sections.length === 0) {
    return (
      <ListCard>
        <ListRow icon="bar-chart" title={t('spend.none')} subtitle={t('spend.noneHelp')} />
      </ListCard>
    );
  }
  const bar = (label, amount) => ({ label, value: Number(amount), text: amountText(amount, currency) });
  const titleOf = (category) => (/^\d/.test(category) ? sectionTitle(category) : t(`spend.${category}`));
  const usedRates = joinFacts(
    ...Object.entries(rates).map(([from, rate]) => t('spend.rate', { from, rate, to: currency })),
  );
  return (
    <>
      <Card title={t('spend.byMonth')}>
        <Money amount={total} currency={currency} variant="large" strong align="left" />
        <BarChart
          label={t('spend.byMonth')}
          bars={months.map(({ month, amount }) => bar(dayjs(month).format('MMM'), amount))}
        />
      </Card>
      <Card title={joinFacts(t('spend.bySection'), currency)}>
        <BarChart
          horizontal
          label={t('spend.bySection')}
          bars={withSmallestFolded(sections, currency).map(({ category, amount }) => bar(titleOf(category), amount))}
        />
      </Card>

      {Boolean(usedRates) && <Text variant="small">{t('spend.rates', { rates: usedRates })}</Text>}
    </>
  );
}

function Unconverted({ amounts }) {
  const { t } = useTranslation('fleet');
  const [isSetting, setSetting] = useState(false);
  const listed = joinFacts(...amounts.map(({ amount, currency }) => moneyText(amount, currency)));
  return (
    <>
      {amounts.length > 0 && (
        <Notice action={{ label: t('spend.setRates'), onPress: () => setSetting(true) }}>
          {t('spend.unconverted', { amounts: listed })}
        </Notice>
      )}
      <RatesSheet
        visible={isSetting}
        currencies={amounts.map(({ currency }) => currency)}
        onClose={() => setSetting(false)}
      />
    </>
  );
}

export function Spend({ vesselId }) {
  const { t } = useTranslation('fleet');
  return (
    <Section title={t('spend.title')}>
      <Loaded query={{ ...useSpend(vesselId), isOutdated: false }}>
        {(spend) => (
          <>
            <Unconverted amounts={spend.unconverted} />
            <Charts spend={spend} />
          </>
        )}
      </Loaded>
    </Section>
  );
}
