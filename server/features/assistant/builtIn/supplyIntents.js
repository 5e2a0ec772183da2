// An intent's fields are described in matchIntents.js.

const NOT_YET = '(?:not|never)(?: yet| been| i| we| fully)*';
const STILL_TO =
  '(?:(?:need|needs|have|has|got|left|still|ready|waiting|yet|forgot|forgotten|due|supposed) )?(?:to|must(?: i)?|should i|can i|can we)(?: be)?';
const WAITING_FOR = '(?:waiting(?: for| on)?|awaiting|pending|needs?|needing)(?: my| our| a| an)?';
export const NO_QUOTE = `(?:no|without(?: a| any)?|${NOT_YET}(?: got| received| had| have)?(?: a| any)?|(?:waiting (?:for|on)|awaiting|needs?|needing)(?: a| an)?|zero) (?:quote|quoted|answer\\w*|repl\\w+|respon\\w+|offer|priced?)|unquoted|unanswered|(?:nobody|no one)(?: has)? (?:quoted|answered)`;
export const TO_QUOTE = `(?<!quote .*)(?:${NO_QUOTE})|(?:waiting (?:for|on)|awaiting|needs?|needing) (?:my|our) (?:quote|answer|reply|response|price|offer)|${STILL_TO} (?:quoted?|priced?|answer\\w*|respond)|new|waiting for (?:me|us)`;
export const LATE =
  'late|overdue|delayed|behind(?: schedule)?|(?:past|passed|missed|beyond|over) (?:(?:the|its|their) )?(?:eta|(?:due|delivery|expected)(?: date| day)?|date)';
export const WITHOUT = `(?:no|without|missing|lacks?|lacking|needs?|needing|${NOT_YET} (?:have|got))(?: an?| any| the| its| their)?`;
export const EVER =
  'all|ever|in total|old|(?:previous|past|earlier)(?= order| request| shipment)|(?<=many .*\\b(?:i|we) )(?:made|make|raised?|created?|post(?:ed)?|handled?|done|win|won)';
const ACCEPTED_QUOTE = 'accepted(?= quote)|(?<=quote (?:(?!not )\\w+ ){0,3})accepted|(?<=quote did (?:i|we) )accept';
export const WON = 'won|win|wins|accept(?:ed)?|awarded|successful';
export const LOST = 'lost|lose|rejected|unsuccessful|declined? (?:my|our)|declined(?= quote)|(?<=quote .*)declined';
export const COMPARISON_WORDS =
  '(?:my|our) (?:answer|reply|response)|cheap\\w*|lowest|lower|best|better|fast\\w*|quick\\w*|shortest|soonest|expensive|highest|compare\\w*|comparison|expir\\w+|valid\\w*|until|received?|come|came|back|deal|value|option|sent|gave|made|good|decision|decide|review|price|cost\\w*|total|offer\\w*|quot\\w+';

export const OUTCOME_INTENT = {
  unless: 'win(?=.* PERIOD)',
  subject: `^(?:was|has|did|is|have|any news on|how are)\\b(?=.*\\b(?:my|our)(?: last| latest)?(?: freight)? quote)|many (?:freight )?quote (?:did|have) (?:i|we) sen[dt]|(?:win|success|hit|strike) (?:rate|ratio)|(?:go|went) with (?:my|our) (?:rate|price|offer)|did (?:i|we) (?:win|get the (?:job|order|business))`,
  accepts: `${WON}|${LOST}|quote|freight|buyer|owner|shipper|answer\\w*|repl\\w+|respon\\w+|decided?|take|taken|chosen|picked`,
  ignoresNames: true,
  priority: 2,
};

const ORDER_INTENT = {
  lookup: 'orders',
  goodsNoun: 'order',
  omitsPeriod: '(?<=to |must )(?:sign|invoice|confirm)',
  states: {
    at_risk:
      'risk|miss(?:es|ed)?|(?:not )?(?:make it|(?<!^did .*)(?:in|on) time)|before (?:we|she|it|VESSEL|the vessel|our|the) ?(?:sails?|leaves?|departs?|etd|departure)|before (?:sailing|departure|etd)',
    unconfirmed: `unconfirmed|new order (?:came|come)|waiting (?:on|for)(?: the)? supplier|(?:${NOT_YET}|${STILL_TO}|${WAITING_FOR}) confirm\\w*`,
    to_sign: `unsigned|(?:${NOT_YET}|${STILL_TO}|${WAITING_FOR}) sign\\w*`,
    to_review: `unrated|(?:${NOT_YET}|${STILL_TO}|${WAITING_FOR}) (?:rated?|rating|review\\w*)`,
    to_invoice: `uninvoiced|unbilled|(?:${NOT_YET}|${STILL_TO}|${WAITING_FOR}|${WITHOUT}) (?:invoic|bill)\\w*(?: raised| issued)?`,
    confirmed: `(?:${NOT_YET}|${STILL_TO}|${WAITING_FOR}) (?:dispatch\\w*|shipped)`,
    late: `${LATE}|delays?|problems?|trouble|issues`,
    disputed: 'disputed?|frozen',
    cancelled: 'cancelled',
    short: 'short(?:fall|age)?s?|part(?:ly|ial|ially)?(?= deliver)|incomplete',
    under_way: `undelivered|(?:being|be|getting) delivered|(?<=all .*)been delivered|deliver(?:y|ing)(?=.* PERIOD(?! PAST))|needs? delivering|(?<=PERIOD )delivery|(?:received|got|delivered) everything|everything(?: been)? (?:delivered|arrived|on ?board)|(?<=VESSEL |we |still )waiting (?:for|on)$|(?:${NOT_YET}|${STILL_TO}) (?:deliver|arrive|receive|come)\\w*|under ?way|on (?:the|its|their) way|on order|outstanding|pending|in progress|upcoming|incoming|coming|(?:going|go|goes) out|due|expect\\w*|arriv(?:e|es|ing)|next`,
    open: 'open|active',
    in_delivery: 'in delivery|in transit|out for delivery',
    closed: 'closed|completed',
    delivered: '(?:last|latest) delivery|(?<=did (?:the vessel|we|i) )sign|delivery(?=.* PAST)|(?<=PAST )delivery',
    all: `${EVER}|history|place|placed|did (?:we|i) (?:last )?(?:order|buy|pay)|ordered|bought`,
  },
  generalStates: {
    delivered: 'delivered|arrived|received|came|did (?:we|i) (?:deliver|receive)',
    confirmed: 'confirmed',
    in_delivery: 'dispatched|shipped',
    invoiced: 'invoiced',
    signed: 'signed',
  },
  details:
    'line|item|contain\\w*|contents?|missing|berth|agent|eta|etd|sails?|invoiced|what is coming|quantity|what is in|what is on|what did (?:we|i) order|pay|paid|unit',
  accepts:
    'order\\w*|deliver\\w*|arriv\\w+|confirm\\w*|dispatch\\w*|shipped|received?|comes?|came|supplier|supplying|supplies|supplied|bringing|buyer|office|vessel|port|call|eta|etd|track|total|value|worth|amount|cost|price|stores|goods|on ?board|aboard|won|win|sign|signed|invoiced|fully|reference|left|sails?|sailing|danger|buy|charged?|complete|acknowledged?|truck|van|barge|(?<=delivery )note|(?<=many )(?:drums?|box(?:es)?|kg|litres?|pcs|pieces)',
};

const INVOICE_INTENT = {
  lookup: 'invoices',
  subject:
    'invoice|invoiced|(?:anyone|buyer|COMPANY|they) pay|(?:money|cash) (?:come|came) in|billed|INV|bills?(?! of)|credit note|credited|credit us|(?:much|what|money|amount|total)(?: is| still| do we have)* (?:outstanding|due)(?= to us| from|$)(?<!what is due)|outstanding (?:amount|balance|money)|owe[sd]?|owing|unpaid|paid|receivables?|payables|payment|debts?|to pay|money (?:are we|am i) (?:waiting for|expecting)',
  states: {
    credited: 'credit note|credit(?:ed|s)?',
    payment_sent: 'payment (?:was )?sent|sent (?:the )?(?:payment|money)|payment to confirm',
    overdue: `${LATE}|missed|chase|expired`,
    unpaid: `unpaid|paid for (?:all|everything)|(?:all|everything|everyone)(?: \\w+){0,3} paid|${NOT_YET} paid|owe[sd]?|owing|outstanding|due|open|pending|receivables?|payables|debts?|money (?:are we|am i)|(?:${STILL_TO}|${WAITING_FOR}) pa(?:y|id|yment)`,
  },
  generalStates: {
    paid: '(?:money|cash|payment) (?:come|came|received)|pa(?:y|id)(?: us)? PERIOD|did we pay$|have we paid$|(?<=are |were |already |been |got |we |i |invoice )paid|paid(?= invoice)',
    all: 'invoiced|billed',
  },
  accepts:
    'paid|pay\\w*|money|total|amount|sum|value|balance|supplier|buyer|owner|issued?|send|sent|received|order|vessel|settled|most|next|coming|come|fall(?:s|ing)?',
};

// A type is matched by a lookahead, so that it stays a keyword and filters the list.
const VESSEL_SUBJECT = 'vessel|VESSEL|fleet|listing|(?=tankers?|bulk carriers?)';

export const SUPPLY_INTENTS = [
  {
    lookup: 'today',
    subject:
      'attention|needs? (?:me|us|doing|(?:my |our )?action)|workload|on fire|(?:waiting|pending|open|outstanding) on (?:my|our) (?:side|end)|(?:pending|outstanding) for (?:me|us)|to ?do|urgent|priorit\\w+|waiting (?:for|on) (?:me|us|(?:my|our) (?:decision|action|answer|reply))|on (?:my|our) (?:plate|desk|table)|(?:should|must) i (?:do|look at|focus on|deal with|know|work on)|deal with|agenda|catch me up|what is (?:new|pending|on|happening|going on)|anything (?:new|pending)|summary|overview|tasks?|i chase|i (?:must|should|need to|have to) do|do anything|(?:changed|happened|new) (?:since|PERIOD$)|(?:did|have) i miss(?:ed)?|(?:need to|should) (?:know|worry|be worried)|everything (?:on track|ok)|briefing|rundown|act on',
    accepts: 'morning|first|important|action|day|most|outstanding',
    ignoresNames: true,
  },
  {
    lookup: 'overdue',
    subject: 'overdue|late|behind|anything delayed',
    accepts: 'running|pay\\w*|total|amount|schedule|supplier|buyer|(?<=for our |for my |for the )vessel',
    ignoresNames: true,
  },
  INVOICE_INTENT,
  {
    ...ORDER_INTENT,
    subject:
      'order|PO|ordered|bought|delivery|deliver(?:ed|ing)?|stores|supplies|goods|supplier (?:is|are)(?: \\w+)? late|at risk|miss|(?:to|must) sign|unsigned|undelivered|unconfirmed|uninvoiced|to invoice|needs? invoicing|to confirm|confirmation$|(?<=did the vessel )sign|did (?:we|i) receive(?= last| PERIOD)|not(?: yet| been| i| we)* (?:invoiced|billed|signed|confirmed)|(?:open|outstanding|pending)(?= for VESSEL)|(?:last )?(?:pay|paid) for|last price|(?:last|did we|did i) buy',
  },
  {
    lookup: 'requests',
    goodsNoun: 'request',
    omitsPeriod: 'expir\\w+|due|clos(?:e|es|ing)|required|deadline',
    audiences: ['owner', 'crew'],
    subject: `${ACCEPTED_QUOTE}|request|requested|RFQ|draft|(?:my|our) list|from (?:the|our) (?:vessel|crew)$|approval$|to approve|(?:supplier|who|anyone)(?: \\w+){0,3} (?:replied|responded|answered|declined|opened)|(?:repl\\w+|answers?|responses?) from (?:the )?(?:supplier|office)|(?:unsent|unfinished) lists?|(?:vessel|crew|VESSEL) ask(?:ed|ing)? for|supplier(?: \\w+){0,2} not (?:come back|quoted|priced)(?: with a price)?`,
    states: {
      from_ship: `from (?:the |our |my )?(?:vessel|crew|fleet)|the vessel ask(?:ed|ing)? for|(?:${WAITING_FOR}|${STILL_TO}) approv\\w+|handed over|with the office|crew(?: have| has)? sen[dt]|crew`,
      draft: `draft|unsent|${NOT_YET} sent|unfinished`,
      unquoted: `(?<!(?:supplier|who)\\b.*)(?:${NO_QUOTE})`,
      quoted: '(?:with|have|has|got) quote',
      cancelled: 'cancelled',
      ordered: `${ACCEPTED_QUOTE}|ordered(?= request)|(?<=request (?:are|were) )ordered`,
      closed: 'closed|completed',
      open: `open|active|live|pending|outstanding|${NO_QUOTE}|not(?: yet)? (?:opened|seen)`,
      all: EVER,
    },
    details: 'line|item|opened|seen|viewed|declined?|invited?|who|supplier|what is in|what is on|responded|replied',
    accepts:
      'sent|send|office|approved?|order\\w*|required|due|deadline|clos(?:es|ing)|soonest|port|vessel|quote|quoted|stores|made|raised|list|saw|read|submitted|repl\\w+|answer\\w*|passed|received?|processed|go',
  },
  {
    lookup: 'quotes',
    goodsNoun: 'request',
    unless: `forwarder|freight|${ACCEPTED_QUOTE}`,
    omitsPeriod: 'PERIOD',
    audiences: ['owner', 'crew'],
    subject:
      'quote|quoted|cheap\\w*|basket|splitting|save(?=.* split)|expiring|lowest|best (?:price|offer|deal)|price (?:back|yet|in yet|come in|so far|(?:did|have) (?:i|we))|(?:sent|gave|given|got|received|any|compare|compare the)(?: us| me)? price|lead time|(?:fastest|quickest)',
    details: 'expir(?:e|es|ing|y)',
    accepts: `${COMPARISON_WORDS}|request|supplier|single|split\\w*|save|saving|combination|lead time|deliver\\w*|cover\\w*|line|open|pending|stores|overall|(?:${NOT_YET} )?accept\\w*|pick|choose|order|difference|gap|spread|currency`,
    priority: 1,
  },
  { ...OUTCOME_INTENT, lookup: 'quoteOutcomes', audiences: ['supplier'] },
  {
    lookup: 'inbox',
    goodsNoun: 'request',
    unless: '(?:did|have) (?:i|we) (?:sen[dt]|quoted?) PERIOD',
    audiences: ['supplier'],
    subject: 'request|RFQ|unquoted|expir\\w+|inbox|quote|quoted|won|win|lost|lose|invited|invitations?',
    states: {
      new: TO_QUOTE,
      invited: 'invited?|invitations?',
      my_ports: '(?:my|our) (?:supply )?port',
      declined: 'declined?(?! my| our| quote)(?<!quote .*)',
      expired: 'expired',
    },
    generalStates: {
      won: WON,
      lost: LOST,
      quoted:
        '(?:my|our)(?: \\w+)? quote|quote .*(?:unanswered|no (?:answer|reply))|quoted|expir\\w+|undecided|quote(?!.* (?:by|deadline|due))',
    },
    details: 'line|item|what is in|what is on|asking for|asked for',
    accepts: `${WON}|${LOST}|expir\\w+|open|pending|due|deadlines?|clos(?:e|es|ing)|buyer|owner|vessel|port|sent|send|came|come|received?|valid\\w*|until|total|value|worth|price|required|answer|decision|reply|response|outstanding|live|supply|stores|soonest|most urgent|offer`,
  },
  {
    lookup: 'portCalls',
    audiences: ['owner', 'crew'],
    subject:
      'port call|next (?:port|call|stop)|where(?: do| does| is| are)? (?:we|VESSEL|the vessel) go\\w*|(?:which|what) port (?:is|are|after|next)|port after|eta|etd|agent|berth\\w*|schedule|itinerary|sails?|sailing|depart\\w*|calling|call(?= at| in| NAME)|heading|headed|bound|(?:VESSEL|vessel|we)(?: \\w+){0,2} (?:arriv\\w+|leav\\w+|due|reach\\w*|get to|in port|in NAME|at NAME|next|going)|where (?:is|are)(?: the| my| our)? (?:VESSEL|vessel)(?: now| right now)?$',
    accepts:
      'vessel|fleet|port|call|next|upcoming|coming|planned|time|long|stay\\w*|phone|contact|arriv\\w+|leav\\w+|position|alongside|anchorage|name',
  },
  {
    lookup: 'vessels',
    goodsNoun: 'vessel',
    audiences: ['owner', 'crew'],
    subject: `${VESSEL_SUBJECT}|most (?:open )?order|(?:my|our) (?:imo|dwt|flag|deadweight)`,
    generalStates: {
      listed: 'listed|listing|on the(?: charter)? market',
      idle: 'idle|free|unemployed|available',
      chartered: 'chartered|on charter|on hire',
      active: 'active|trading',
    },
    accepts:
      'imo|dwt|deadweight|tonnage|size|big|biggest|largest|smallest|flag\\w*|type|names?|registered|own|manage|charter\\w*|market|idle|active|listed|fly|under|assigned',
  },
  {
    lookup: 'suppliers',
    audiences: ['owner'],
    subject:
      '(?:which|what|any|list|many|best|good|recommend a|find a|who are the|are there)(?: rated)? supplier|supplier(?= in| at)|who (?:can )?(?:suppl\\w+|serves?|delivers?)(?= in| at| NAME)',
    accepts:
      'serves?|serving|cover\\w*|deliver\\w*|suppl\\w+|available|port|rated|rating|best|highest|operate\\w*|work\\w*|use|recommend',
  },
  // "Where is the paint?" names only the goods.
  {
    ...ORDER_INTENT,
    audiences: ['owner', 'crew', 'supplier'],
    subject:
      'where (?:is|are) (?:my|our|the)|coming|arriv\\w+|come|status|short$|on ?board$|when (?:do |will )?we get|received|(?:got|get) everything|waiting (?:for|on)$|expect\\w*|on (?:the|its) way|confirm(?:ed)?|make it|in time|on time|dispatched|shipped|berth|agent|eta|etd|sails?|PERIOD due|due',
    priority: -1,
  },
];
