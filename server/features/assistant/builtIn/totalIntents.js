// An intent's fields are described in matchIntents.js.

const SPENDING =
  'spen[dt]\\w*|expenses?|expenditure|costs? us|cost(?:s|ing)? (?:the )?most|(?:has|did) VESSEL cost|much went on';
const EARNINGS =
  'sales|revenue|turnover|income|earn\\w*|sold|(?:did|do) (?:we|i) sell|(?<=much (?:money )?(?:did|have) (?:we|i) )(?:make|made)';
const PARTNERS =
  '(?:top(?: \\w+)?|biggest|main|largest) (?:supplier|buyer|shipper|forwarder|charterer)|best (?:buyer|shipper)|much business|(?:use|buy from|order from|work with|fix with)(?: the)? most|(?:most|much) of (?:our|my) (?:money|business)|(?:buys?|bought|order(?:ed)?|sell)(?: the)? most(?! recent)|who are (?:my|our) (?:supplier|buyer)|(?:have|did) (?:i|we) (?:worked|work|dealt|deal) with|most (?:business|order|work)|(?:our|my) money go';
const TOTAL_SUBJECT = `${SPENDING}|${EARNINGS}|${PARTNERS}`;
const TOTAL_WORDS = 'total|value|money|most|per|breakdown|whole|across|overall|won';
const ORDER_WORDS = `${TOTAL_WORDS}|vessel|fleet|stores|supplies|order`;

const GOODS_INTENT = {
  lookup: 'goodsTotals',
  audiences: ['owner', 'supplier'],
  subject: `${SPENDING}|sales|revenue|(?<=much .*)(?:sold|sell)`,
  accepts: `${ORDER_WORDS}|section|categor\\w+`,
  needsGoods: true,
};

export const TOTAL_INTENTS = [
  {
    lookup: 'spend',
    audiences: ['owner', 'crew'],
    subject: `${SPENDING}|expensive to run`,
    accepts: `${ORDER_WORDS}|least|section|categor\\w+|highest|biggest`,
    ignoresPeriod: true,
    priority: 2,
  },
  {
    lookup: 'orderTotals',
    audiences: ['owner', 'crew', 'supplier'],
    subject: `${TOTAL_SUBJECT}|purchases|total (?:order )?value`,
    unless: 'forwarder|charterer|shipper|which vessel(?=.* order)',
    accepts: `${ORDER_WORDS}|supplier|buyer`,
    priority: 1,
  },
  // Named goods are summed by line, even if an order's title has their name.
  { ...GOODS_INTENT, needsKeyword: true, priority: 2 },
  GOODS_INTENT,
  {
    lookup: 'freightTotals',
    audiences: ['forwarder', 'shipper'],
    subject: `${TOTAL_SUBJECT}|value of(?= the freight| freight)(?!.* quote)`,
    accepts: `${TOTAL_WORDS}|freight|shipment|shipping|jobs?|buyer|shipper|forwarder`,
  },
  {
    lookup: 'charterTotals',
    audiences: ['charterer'],
    subject: TOTAL_SUBJECT,
    accepts: `${TOTAL_WORDS}|charter\\w*|fixture|hire|freight|owner`,
  },
  {
    lookup: 'freightTotals',
    audiences: ['owner', 'supplier'],
    subject: `(?=.*\\b(?:freight|shipment|shipping|forwarder)\\b)(?:${TOTAL_SUBJECT})|freight (?:costs?|spend)`,
    accepts: `${TOTAL_WORDS}|freight|shipment|shipping|forwarder`,
  },
  {
    lookup: 'charterTotals',
    audiences: ['owner'],
    subject: `(?=.*\\b(?:charter|fixture|hire))(?:${TOTAL_SUBJECT})|charter (?:${EARNINGS})`,
    accepts: `${TOTAL_WORDS}|charter\\w*|fixture|hire|vessel`,
  },
];
