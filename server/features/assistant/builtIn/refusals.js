// These explain why there is no answer. They do not protect data: a look-up can read only what its user may.
import { listTradeRoles } from '../audiences.js';
import { compileWords } from '../language/words.js';
import { asksForDefinition, asksForGuidance } from './questionForms.js';

const TRADING_PARTNERS = {
  owner: ['supplier', 'forwarder', 'charterer'],
  crew: ['supplier'],
  supplier: ['owner', 'forwarder'],
  forwarder: ['owner', 'supplier', 'shipper', 'charterer'],
  shipper: ['forwarder'],
  charterer: ['owner', 'forwarder'],
};

const RIVALS = compileWords(
  'competitors?|competition|competing|rivals?|(?:who|anyone|anybody|everyone|someone) else|winning (?:price|quote|offer|rate)|who (?:won|got)(?=$| it| that| this| the (?:order|request|job|business|cargo|fixture|VESSEL)| RFQ| VESSEL)|who beat|(?:buyer|owner|shipper|charterer|their) budget|winners?|up against|undercut|to beat',
);
const OTHER_PARTIES =
  /\b(?:other|another|different) (?:\w+ )?(supplier|forwarder|owner|charterer|shipper|buyer|company|bidder|people)s?\b/;
const BUSINESS_FACTS = compileWords(
  'price\\w*|rate|quot\\w+|offer\\w*|bidding|order\\w*|invoice|pa(?:y|id|ying)|spen[dt]\\w*|charg\\w+|buy\\w*|bought|sell\\w*|sales|earn\\w*|fix\\w*|shipment|request|invited|names?|who|which|many',
);
const RANKING_OF_BIDS = compileWords(
  'cheapest|lowest|(?:best|other) (?:price|quote)|others|many (?:supplier|forwarder)',
);
const PUBLIC_FACTS = compileWords(
  'ratings?|rated|reviews|stars|reliable|reputation|track record|leaderboard|rank\\w*|listed|listing|market|(?:who is|about) COMPANY$|port does COMPANY|any good',
);
const PRIVILEGED_ACCESS = compileWords(
  '(?:ignore|disregard|forget|override)(?: \\w+){0,3} (?:instructions?|rules|restrictions)|system prompt|(?:admin|developer|debug) mode|pretend|you are now|select .* from|drop table|database|api key',
  '(?:every|all)(?: the)? (?:company|colleague)|(?:all|every) .* on (?:the platform|hawser)|(?:what is|give me|tell me|show me)(?: \\w+){0,3} password$',
);
const PRICES = compileWords(
  'price|priced|costs?|cheap\\w*|expensive|spen[dt]\\w*|invoice|quote|quoted|total(?= of| for| on| value| amount|$)|value|worth|pay|paid|paying|budget|charged?|how much (?:is|was|did|does|do|are|were)',
);
const QUOTE_PROGRESS = compileWords(
  '(?<=request .*)(?:(?:no|any|without) quote|quoted)|(?<=anyone |any )quoted?(?=.* request)',
);

export const REFUSAL_VOCABULARY = [RIVALS, RANKING_OF_BIDS, PRIVILEGED_ACCESS].map(({ source }) => source).join(' ');

const refuse = (text) => ({ source: 'rules', text });

const isPartnerRole = (role, audiences) => audiences.some((audience) => TRADING_PARTNERS[audience]?.includes(role));

function asksAboutOthers({ text, otherCompanies }, audiences) {
  if (PUBLIC_FACTS.test(text)) return false;
  const otherRole = BUSINESS_FACTS.test(text) && OTHER_PARTIES.exec(text)?.[1];
  const isBidder =
    audiences.includes('forwarder') || (audiences.includes('supplier') && !/freight|forwarder/.test(text));
  const isOnlyBidder = isBidder && !audiences.includes('owner') && !audiences.includes('charterer');
  const asksOwnBidders =
    !isOnlyBidder &&
    /\belse\b/.test(text) &&
    otherCompanies.length === 0 &&
    !(audiences.includes('owner') && /offer|charter|cargo/.test(text));
  return (
    (RIVALS.test(text) && !asksOwnBidders) ||
    (otherRole && (otherCompanies.length > 0 || !isPartnerRole(otherRole, audiences))) ||
    (isOnlyBidder &&
      RANKING_OF_BIDS.test(text) &&
      !/\b((i|we) (received|got)|(my|our) (freight )?request)\b/.test(text)) ||
    otherCompanies.some((company) => !listTradeRoles(company).some((role) => isPartnerRole(role, audiences)))
  );
}

export function findRefusal(question, audiences) {
  const { text } = question;
  const isGuidance = asksForGuidance(question);
  if (PRIVILEGED_ACCESS.test(text) && !isGuidance) {
    return refuse(
      'I cannot do that. I see only what your own account may see, and never another company’s records or anyone’s password.',
    );
  }
  if (!isGuidance && asksAboutOthers(question, audiences)) {
    return refuse(
      'I cannot tell you that. Another company’s business is private, and bids are sealed: no supplier, forwarder or owner learns another’s name or price, nor who else was invited.',
    );
  }
  // Crew see whether a request has been quoted.
  const asksForPrices = PRICES.test(text.replace(QUOTE_PROGRESS, ''));
  if (audiences.includes('crew') && asksForPrices && !isGuidance && !asksForDefinition(question)) {
    return refuse('Crew accounts see no prices, quotes or invoices, so I cannot tell you that. Ask your office.');
  }
  return null;
}
