// An intent's fields are described in matchIntents.js.
import { COMPARISON_WORDS, LOST, NO_QUOTE, OUTCOME_INTENT, TO_QUOTE, WON } from './supplyIntents.js';

const SHIPMENT_INTENT = {
  lookup: 'shipments',
  omitsPeriod: 'pick ?ups?|collect|collections',
  states: {
    late: 'late|overdue|delayed|behind(?: schedule)?|past (?:the |their )?eta',
    disputed: 'disputed?',
    cancelled: 'cancelled',
    booked:
      '(?:not(?: yet| been)*|waiting (?:for|to be)|awaiting|to) (?:pick(?:ed)? ?up|collect\\w*)|pick ?ups|collections',
    to_close: '(?:to(?: be)?|not(?: yet| been)*|can i|needs?) clos\\w+',
    under_way:
      'under ?way|on (?:the|its|their) way|open|active|ongoing|running|moving|live|in progress|pending|not(?: yet| been)* (?:delivered|arrived)|arriving|arrives|due|next',
    all: 'all|in total',
  },
  generalStates: {
    in_transit: 'in transit',
    delivered: 'did (?:we|i) (?:deliver|complete)|completed|(?:are|were|have been) delivered|delivered(?= shipment)',
  },
  details: 'document|milestones?|bill of lading|waybill|packing list|weigh\\w*|chargeable|incoterm|uploaded|attached',
  accepts:
    'eta|arriv\\w+|deliver\\w*|picked|transit|expected|due|forwarder|shipper|carrier|carrying|handling|track\\w*|cargo|freight|goods|price|cost|pay|paid|booked|reach|happened|missing|cleared|customs|loaded|departed|sailed|landed|left',
};

const FREIGHT_REQUEST_INTENT = {
  lookup: 'freightRequests',
  omitsPeriod: 'quote|offer',
  states: { unquoted: NO_QUOTE },
  details: `${COMPARISON_WORDS}|forwarder|transit|rate|includ\\w+`,
  accepts:
    'request|open|pending|freight|shipment|cargo|time|days|weight|chargeable|customs|clearance|delivery|pick ?up|ready|answered|replied|responded',
  priority: 1,
};

const CHARTER_WORDS =
  'charter\\w*|laycans?|rate|hire|vessel|cargo|owner|load|loading|discharge|port|terms|dwt|size|per day|per tonne|daily|voyage';

export const MARKET_INTENTS = [
  { ...SHIPMENT_INTENT, subject: 'shipment|SHP|consignments?|in transit|(?:last|latest) milestone' },
  {
    ...SHIPMENT_INTENT,
    audiences: ['office'],
    subject:
      'where (?:is|are) (?:my|our|the)|eta|arriv\\w+|picked up|pick ?ups?|to collect|collections|status|delivered|due|moving|on the (?:way|water|road)',
    priority: -2,
  },
  {
    ...SHIPMENT_INTENT,
    audiences: ['shipper', 'forwarder'],
    subject: '(?:my|our) (?:cargo|goods)|order|delivery|bookings?',
  },
  { ...OUTCOME_INTENT, lookup: 'freightQuoteOutcomes', audiences: ['forwarder'] },
  {
    lookup: 'freightInbox',
    unless: '(?:my|our)(?: own)? freight request|who (?:has )?quoted',
    omitsPeriod: 'expir\\w+|valid|ready',
    audiences: ['forwarder'],
    subject: 'request|FRQ|inbox|quote|quoted|won|win|lost|jobs?|loads|to price',
    states: { new: TO_QUOTE },
    generalStates: { won: WON, lost: LOST, quoted: '(?:my|our)(?: \\w+){0,2} quote|quoted|undecided|expir\\w+|quote' },
    details: 'price|quote|quoted|valid|expir\\w+|transit',
    accepts: `${WON}|${LOST}|freight|open|pending|shipper|cargo|shipment|weight|chargeable|ready|sent|answer|decision|came|come|outstanding`,
  },
  {
    ...FREIGHT_REQUEST_INTENT,
    subject: 'freight (?:request|quote|offer|price|rate)|FRQ|forwarder|(?:for|on)(?: \\w+){0,3} freight',
  },
  {
    ...FREIGHT_REQUEST_INTENT,
    audiences: ['shipper'],
    subject: 'request|quote|quoted|offer|cheap\\w*|fastest|quickest',
  },
  {
    ...FREIGHT_REQUEST_INTENT,
    audiences: ['owner'],
    subject: 'quote|quoted|where (?:is|are) (?:my|our|the)',
    priority: -3,
    needsKeyword: true,
  },
  {
    lookup: 'fixtures',
    subject:
      'fixture|FIX|fixed|did (?:we|i) fix|recap|(?:my|our)(?: next| current| upcoming| active)? (?:laycans?|charter(?! request| offer))|next laycan|laycans? (?:are |is )?coming|coming off charter|who (?:chartered|is chartering)|(?:have|did) (?:we|i) charter\\w*',
    states: {
      running: 'laycans? (?:start\\w* )?PERIOD|loading PERIOD|running|active|current|upcoming|coming|next|ongoing|live',
    },
    generalStates: { completed: 'completed|finished', cancelled: 'cancelled' },
    details: 'terms',
    accepts: `${CHARTER_WORDS}|agreed?|confirmed|pay\\w*|starts?|total|value|worth`,
  },
  {
    lookup: 'charterRequests',
    omitsPeriod: 'offer|quote|laycans?',
    audiences: ['charterer'],
    subject:
      'request|CHR|respon\\w+|repl\\w+|interest\\w*|takers|offer|offered|quote|(?:my|our)(?: \\w+)? cargo|cargoe?s|laycans?|cheapest|lowest',
    states: { without_offers: NO_QUOTE, open: 'not(?: yet| been)* (?:fixed|covered)|uncovered' },
    details: COMPARISON_WORDS,
    accepts: `${CHARTER_WORDS}|open|live|pending|posted|range|unfixed|fixed|covered|interest\\w*|repl\\w+|respon\\w+`,
  },
  {
    lookup: 'charterOffers',
    omitsPeriod: 'expir\\w+|valid',
    audiences: ['owner'],
    subject:
      'charter offer|(?:my|our) offer|(?:we|i) offer\\w*|offer(?= on| for| accepted| VESSEL| have| did)|VESSEL offer',
    generalStates: { open: 'open|pending|live|outstanding' },
    accepts: `${CHARTER_WORDS}|${WON}|${LOST}|offer|take|taken|made|sent|declined|fixed|expir\\w+|valid|answer\\w*|open`,
  },
  {
    lookup: 'charterListings',
    audiences: ['charterer'],
    subject:
      'listing|listed|vessel|SIZE|tonnage|available|open(?= in| at| near)|market|(?=tankers?|bulk carriers?|bulkers?)',
    accepts: 'charter|open|available|idle|free|spot|hire|dwt|size',
  },
  {
    lookup: 'charterMarket',
    audiences: ['owner'],
    subject:
      'charter request|CHR|cargo|cargoes|cargos|charter market|employment|charter (?:interest|opportunit\\w+|business)',
    details: 'fits?|suit\\w*|match\\w*|VESSEL',
    accepts: `${CHARTER_WORDS}|open|available|market|offer|idle|posted|fleet`,
    omitsVessel: true,
  },
];
