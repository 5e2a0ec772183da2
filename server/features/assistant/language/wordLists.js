// In both tables the key replaces each whole-word match of its value, a RegExp source. Entries apply in order.

export const CONTRACTIONS = {
  'can not': 'cant|cannot|unable to|not able to',
  'will not': 'wont',
  '$1 not': '(do|does|did|is|are|was|were|has|have|had|could|should|would)nt',
  '$1 is': '(what|where|who|how|when|there|that)s',
  $1: '(yesterday|today|tomorrow|(?:last|this|next) (?:week|month|year))s',
  i: 'im|ive',
  you: 'u',
  'want to': 'wanna',
  'i would like': 'id like',
  please: 'pls|plz|kindly',
};

export const SYNONYMS = {
  request: 'requests? for (?:quotation|quote)s?|rfqs?|requisitions?|reqs?|[ei]nquir(?:y|ies)|requests',
  quote: 'quotations?|quotes|bids?',
  order: 'purchase orders?|pos?|orders',
  supplier: '(?:ship )?chandlers?|vendors?|sellers?|suppliers',
  buyer: 'customers?(?! service| support)|clients?|buyers',
  owner: 'ship ?owners?|owners',
  vessel: 'ships?|boats?|vsls?|vessels',
  'bulk carrier': 'bulkers?',
  forwarder: 'freight forwarders?|forwarders',
  $1: '(invoice|shipment|offer|fixture|ticket|dispute|consultation|listing|port|call|line|item|price|draft|reward|charter|rate|code|note|role|referral|payment)s',
  delivery: 'deliveries',
  'delivery note': 'dns?',
  'bill of lading': 'bl|bol',
  waybill: 'awb|airway bill',
  crewchange: 'crew changes?(?! (?:to |the )?vessel)',
  company: 'companies|firm|organi[sz]ation',
  colleague:
    'colleagues|co ?workers?|team ?mates?|employees?|users?|team members?|staff members?|purchaser|superintendent|(?:sales|purchasing|procurement|ops|operations|accounts|office|assistant) ?(?:person|man|guy|rep|officer|manager|clerk|assistant|staff|lady)s?',
  crew: 'crew members?|captains?|masters?|(?:chief|2nd|second) (?:officer|engineer|eng|mate|cook)s?|chief|bosun|the cook|cook(?= also| have| to| can)|seafarers?',
  catalogue: 'catalogs?',
  banner: 'banners|ads?|adverts?|advertisements?|advertising',
  notification: 'notifications|alerts?|notifs?',
  spreadsheet: 'excel(?: sheet| file)?|xlsx|csv|spreadsheets|workbook',
  photo: 'pictures?|pics?|images?|photos',
  document: 'documents|docs?|paperwork',
  quantity: 'qty|quantities',
  tax: 'vat|gst|taxes',
  password: 'pwd|passcode',
  offline:
    '(?:no|without|without an?|lose|lost|lose the|bad|poor|not have) (?:internet|connection|signal|wifi|network|connectivity|coverage)(?: connection)?|(?:internet|link|connection|vsat|satellite|wifi) (?:is |goes |went )?(?:down|drops|off)|off line',
  signin: 'sign(?:ing)? ?in(?! the box| for)|log(?:ging)? ?(?:in|on)|logins',
  signout: '(?:sign|log)(?:ging|ing)? ?out|log off',
  signup: 'sign(?:ed|ing|s)? ?up|registration',
  change: 'edit(?:ed|ing)?|modif(?:y|ied)|amend(?:ed)?|updat(?:e|ed|ing)(?! on)|alter|adjust',
  'delete from': 'take (?:\\w+ ){0,2}off(?= (?:the|our|my) (?:schedule|fleet|list|account|request|draft))',
  delete: 'remov(?:e|ed|ing)|erase|get rid of|throw away|discard|scrap|take (?:her|it) (?:off|out)(?! the market)',
  'delete $1': 'take out ((?:an?|one|the|some) (?:item|line))',
  expired: 'lapsed',
  minimum: 'min',
  maximum: 'max|limits?|at most',
  several: 'multiple|more than one',
  wrong: 'incorrect|mistakes?|typo',
  cancelled: 'canceled|called off',
  cancel: 'call(?: it)? off(?! the)|call off(?= the (?!schedule))',
  'not sent': 'forgot to send|did not send|not yet sent',
  valid: '(?<=(?:is|are|stays?|price|quote|offer) )good(?= for$| until| till)',
  'turn off': 'switch off|disable|mute',
  paid: 'payed',
  currency:
    'currencies|usd|eur|euros?|sgd|gbp|nok|aed|jpy|cny|inr|dollars?|dirhams?|yen|yuan|rupees?|kron(?:er|e|a|or)|sterling|riyals?|ringgit|lira',
  'invite $1': '(?:get|put|bring) ((?:\\w+ ){1,6})on(?:to)? (?:the app|hawser|here|the platform|the system)',
  redeem: 'cash in|trade in|swap(?= (?:my )?points)',
  exchange: 'fx|forex|conversion(?= rate)',
  decline$1: 'turn((?: \\w+){0,2}) down',
  dispute: 'complaints?',
  'dangerous goods': '(?:hazardous|dangerous)(?: goods| cargo)?|hazmat|dg',
  onboarding: 'get(?:ting)? started|where (?:do i|to) (?:start|begin)',
  withdraw: '(?:take|pull)(?: it)? back|back out|pull out',
  'withdraw $1': '(?:take|pull) ((?:the|my|our|an?) \\w+) back',
  partial: 'half|partly|partially',
  ocean: 'sea(?= freight| shipment)',
  tonne: 'tons?|tonnes',
  leaderboard: 'leader board',
  'air freight': 'airfreight',
};

export const STOP_WORDS = new Set(
  `a about actually advise after again ago all already also am an and another any anybody anyone anything anyway anywhere app
  are around as asap at be because been before being both but by can check could currently d did do does doing done each else
  ever every everything exactly far find for from get gets getting give go goes going gone got guys had happen happened happening
  happens has have having hawser he hello her here hey hi him his how i if in info information instead into is it its just kind know
  let like look looking looks may me mean meaning means might mine moment much must my myself need needed needs now of ok okay on
  once one ones only onto or our ours out over platform please possible quick quickest quickly re really regarding right s said say says
  see she should show showing shows sir so some somebody someone something sorry step steps still stuff such sure system tell than thank
  thanks that the their them then there these they thing things think this those through to too try trying up urgent urgently us
  via want wanted wants was way we well were what whatever when where whether which while who whom whose why will with would
  yes yet you your`.split(/\s+/),
);

/** Everyday words that narrow a question a little but never set its subject. An answer need not account for them. */
export const GENERAL_WORDS = new Set(
  `able above accidentally across actual afternoon against ahead allowed almost alone along always amount anymore apart appear apply arrange ask
  attempt automatically available away back bad basically become begin behind below best better between big bit boss box bring
  busy button case certain chance choose clear click come complete completely continue correct correctly couple course day dear decide
  department dept different direct directly down during earlier early easier easily easy either end enough entire especially even evening
  exact example except exist existing expect explain extra fast faster feature few field figure fill final finish fine first
  form forward fresh friday friend full fully further general good great guess guy handle hard hear help hit hope hour idea
  immediately inside interested job keep kept large later least leave left little local long longer lot made main make manage
  manually many matter maybe meant menu mess might minute monday month more morning most mostly near nearly next nice
  night nobody none normal normally nothing number off often old online option original other otherwise own page part particular past
  people per perhaps person place plan plus prefer present press pretty previous probably problem proceed process
  properly put question quite rather ready real reason recent regular rest result run same saturday screen second seem select
  separate separately set several simple simply since single small somehow sometimes somewhere soon sort special specific start
  stay straight suddenly sunday suppose tab take taken tap team third though thursday till time today together told tomorrow took totally
  trouble trust tuesday turn twice two three four five six ten under understand unless until use used useful usual usually very
  view wait wednesday week weekend went whole wish within wonder work worth wrote year yesterday`.split(/\s+/),
);
