import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, EmptyState, Loaded, Notice, Row, Section, Stack, useIsPhone } from '../../components';
import { RatesSheet } from '../profile/RatesSheet';
import { BidFigure, BidHead, radioProps } from './BidHead';
import { BidMatrix } from './BidMatrix';

function BidCard({ bid, view, choice }) {
  return (
    <Card gap={10} selected={bid === choice.chosen} {...radioProps(bid, choice)}>
      <BidHead bid={bid} view={view} choice={choice} />
      {view.details}
      <Divider />
      <Row wrap justify="end" align="end">
        <Stack style={{ flexGrow: 1 }}>{view.summary}</Stack>
        <BidFigure view={view} align="right" />
      </Row>
    </Card>
  );
}

/**
 * Sealed bids side by side, for the company that asked. `describe(bid)` gives `{title, subtitle, party, isLive, marks,
 * figure, figureNote}`, and for the phone's card its `details` and `summary`. The desk shows `rows` in their place.
 */
export function BidComparison({ title, request, list, empty, describe, choice, children, ...matrix }) {
  const { t } = useTranslation('bids');
  const showsMatrix = !useIsPhone();
  const [isSettingRates, setSettingRates] = useState(false);
  const bids = list.items;
  const foreign = [...new Set(bids.map(({ currency }) => currency))].filter((code) => code !== list.data.currency);
  const hasNoLiveBid = request.status === 'open' && !request.hasLapsed && !bids.some((bid) => describe(bid).isLive);
  const openRates = () => setSettingRates(true);

  if (request.isUnsent || list.data?.total === 0) return <EmptyState {...empty} />;
  return (
    <Section
      title={title}
      action={foreign.length > 0 && { label: t('rates'), icon: 'swap-horizontal', onPress: openRates }}
    >
      <Loaded query={list}>
        {({ currency, missingRates }) => (
          <>
            {missingRates.length > 0 && (
              <Notice action={{ label: t('setRate'), onPress: openRates }}>
                {t('missingRate', { missing: missingRates.join(', '), currency })}
              </Notice>
            )}
            {hasNoLiveBid && <Notice tone="grey">{t('noLiveBid')}</Notice>}
            {children}
            {showsMatrix ? (
              <BidMatrix bids={bids} describe={describe} choice={choice} {...matrix} />
            ) : (
              <Stack gap={10}>
                {bids.map((bid) => (
                  <BidCard key={bid.id} bid={bid} view={describe(bid)} choice={choice} />
                ))}
              </Stack>
            )}
          </>
        )}
      </Loaded>
      <RatesSheet visible={isSettingRates} currencies={foreign} onClose={() => setSettingRates(false)} />
    </Section>
  );
}
