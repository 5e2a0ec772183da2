// An intent's fields are described in matchIntents.js.
import {
  COMPARISON_WORDS,
  EVER,
  LATE,
  LOST,
  NO_QUOTE,
  OUTCOME_INTENT,
  TO_QUOTE,
  WITHOUT,
  WON,
} from './supplyIntents.js';

const SHIPMENT_INTENT = {
  lookup: 'shipments',
  goodsNoun: 'shipment',
  omitsPeriod: 'pick ?ups?|collect|collections',
  states: {
    without_documents: `${WITHOUT} (?:document|papers|files?)`,
    without_transport_document: `${WITHOUT} (?:bill of lading|(?:air )?waybill)`,
    without_eta: `${WITHOUT} eta(?: set)?`,
    arrived: 'arrived(?= but| and)',
    late: LATE,
    disputed: 'disputed?',
    cancelled: 'cancelled',
    booked:
      '(?:not(?: yet| been)*|waiting (?:for|to be)|awaiting|to) (?:pick(?:ed)? ?up|collect\\w*)|pick ?ups|collections',
    to_close: '(?:to(?: be)?|not(?: yet| been)*|can i|needs?) clos\\w+',
    under_way:
      'under ?way|on (?:the|its|their) way|open|active|ongoing|running|moving|live|in progress|pending|not(?: yet| been)* (?:delivered|arrived)|(?:be|being) delivered|arriving|arrives|due|next',
    all: EVER,
  },
  generalStates: {
    in_transit: 'in transit',
    delivered: 'did (?:we|i) (?:deliver|complete)|completed|finished|delivered',
    arrived: 'arrived',
    closed: 'closed',
    booked: 'booked(?= shipment)|(?<=are )booked',
  },
  details: 'document|milestones?|bill of lading|waybill|packing list|weigh\\w*|chargeable|incoterm|uploaded|attached',
  accepts:
    'eta|arriv\\w+|deliver\\w*|picked|transit|expected|due|forwarder|shipper|carrier|carrying|handling|track\\w*|cargo|freight|goods|price|cost|pay|paid|booked|reach|happened|missing|cleared|customs|loaded|departed|sailed|landed|left|(?<=to |an )change',
};

const FREIGHT_REQUEST_INTENT = {
  lookup: 'freightRequests',
  goodsNoun: 'freight request',
  omitsPeriod: 'quote|offer',
  states: { unquoted: NO_QUOTE, cancelled: 'cancelled', booked: 'booked|accepted' },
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
    subject: '(?:my|our) (?:cargo|goods)|order|delivery|bookings?|(?<=(?:my|our) (?:\\w+ ){0,2})jobs?',
  },
  { ...OUTCOME_INTENT, lookup: 'freightQuoteOutcomes', audiences: ['forwarder'] },
  {
    lookup: 'freightInbox',
    goodsNoun: 'freight request',
    unless: '(?:my|our)(?: own)? freight request|who (?:has )?quoted',
    omitsPeriod: 'expir\\w+|valid|ready',
    audiences: ['forwarder'],
    subject:
      'request|FRQ|inbox|quote|quoted|won|win|lost|(?<!(?:my|our) (?:\\w+ ){0,2})jobs?|loads|to price|(?:my|our) (?:rate|offer)',
    states: { new: TO_QUOTE, expired: 'expired', withdrawn: 'withdrawn' },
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
    goodsNoun: 'fixture',
    subject:
      'fixture|FIX|fixed|did (?:we|i) fix|recap|(?:my|our)(?: next| current| upcoming| active)? (?:laycans?|charter(?! request| offer))|next laycan|laycans? (?:are |is )?coming|coming off charter|who (?:chartered|is chartering)|(?:have|did) (?:we|i) charter\\w*',
    states: {
      running: 'laycans? PERIOD|(?:loading|start\\w*) PERIOD|running|active|current|upcoming|coming|next|ongoing|live',
    },
    generalStates: { completed: 'completed|finished', cancelled: 'cancelled', all: 'fixed|confirmed' },
    details: 'terms',
    accepts: `${CHARTER_WORDS}|agreed?|confirmed|pay\\w*|starts?|total|value|worth`,
  },
  {
    lookup: 'charterRequests',
    goodsNoun: 'charter request',
    omitsPeriod: 'offer|quote|laycans?',
    audiences: ['charterer'],
    subject:
      'request|CHR|respon\\w+|repl\\w+|interest\\w*|takers|offer|offered|quote|(?:my|our)(?: \\w+)? cargo|cargoe?s|laycans?|cheapest|lowest',
    states: {
      without_offers: NO_QUOTE,
      with_offers: '(?:latest|last|newest|recent|first) offer|terms(?=.* offer)|(?<=offer.* )terms',
      open: 'not(?: yet| been)* (?:fixed|covered)|uncovered',
      cancelled: 'cancelled',
      all: EVER,
    },
    generalStates: { fixed: 'fixed|covered|accepted', ended: 'declined?|reject(?:ed)?|closed' },
    details: COMPARISON_WORDS,
    accepts: `${CHARTER_WORDS}|open|live|pending|post(?:ed)?|market|range|unfixed|fixed|covered|interest\\w*|repl\\w+|respon\\w+|withdr\\w+`,
  },
  {
    lookup: 'charterOffers',
    goodsNoun: 'charter offer',
    omitsPeriod: 'expir\\w+|valid',
    audiences: ['owner'],
    subject:
      'charter offer|(?:my|our) offer|(?:we|i) offer\\w*|offer(?= on| for| accepted| VESSEL| have| did)|VESSEL offer',
    generalStates: {
      open: 'open|pending|live|outstanding',
      fixed: `fix(?:ed)?|${WON}`,
      declined: `declined|${LOST}`,
      expired: 'expired',
      withdrawn: 'withdrawn',
    },
    accepts: `${CHARTER_WORDS}|${WON}|${LOST}|offer|take|taken|made|sent|declined|fixed|expir\\w+|valid|answer\\w*|open`,
  },
  {
    lookup: 'charterListings',
    goodsNoun: 'listing',
    unless: '(?:my|our) (?:cargo|request) (?:still|on|listed)',
    audiences: ['charterer'],
    subject:
      'listing|listed|vessel|SIZE|tonnage|available|open(?= in| at| near)|market|(?=tankers?|bulk carriers?|bulkers?)',
    accepts: 'charter|open|available|idle|free|spot|hire|dwt|size',
  },
  {
    lookup: 'charterMarket',
    goodsNoun: 'charter request',
    audiences: ['owner'],
    subject:
      'charter request|CHR|cargo|cargoes|cargos|charter market|employment|charter (?:interest|opportunit\\w+|business)',
    details: 'fits?|suit\\w*|match\\w*|VESSEL',
    accepts: `${CHARTER_WORDS}|open|available|market|offer|idle|posted|fleet`,
    omitsVessel: true,
  },
];
