// Predicates on a parsed question's `text` that tell what kind of answer it asks for.
import { compileWords, normaliseText, splitWords } from '../language/words.js';

const PARTY =
  '(?:i|we|(?:two|both|several|all) of us|one|someone|anyone|(?:a |an |the |my |our |(?:the |an)?other |two )?(?:crew|supplier|buyer|owner|charterer|forwarder|shipper|colleague|member|admin|office|company|competitors?))';
const RECORD =
  '(?:order|quote|request|invoice|shipment|banner|offer|fixture|dispute|ticket|vessel|review|delivery|consultation|referral|charter|draft|port call|supplier|buyer)';
const ACTION_VERB =
  '(?:cancel|accept|approve|delete|send|place|create|make|pay|mark|confirm|change|add|book|fix|close|withdraw|decline|reject|sign|invite|redeem|raise|issue|submit|move|set|reset|award|transfer|buy|upload|write|post|email|message|lower|increase|credit|extend|order(?= \\d| me| us| some| more| the| it)|give me \\d+)';

const PROCEDURE = compileWords(
  'how (?:do|can|could|should|would|shall|to|does|i|we)',
  'where (?:is|are) (?:the )?(?:\\w+ ){0,3}(?:option|button|settings?|menu|page|screen|tab)|(?:way|procedure|process) (?:to|for|of)',
  'how (?:is|are) .*(?:calculated|worked|ranked|chosen|decided|numbered|rounded|handled|converted|compared|resolved|earned|priced)',
  'where (?:do|can|should|to|(?:i|we)(?= (?:see|find|can|put|sign|add|change|write|enter)))(?! (?:i|we) (?:have to )?(?:stand|rank|deliver|go|call|sail))',
  `(?<!\\b(?:which|what) (?:\\w+ ){0,2})(?:can|could|may|must) ${PARTY}(?! (?:see|get|have) (?:a list|my open|my latest))`,
  'which (?:button|screen|page|menu|tab)|(?:required|needed) to|(?:is it|it is) (?:possible|ok|okay|allowed|safe|mandatory|necessary)|is there a (?:way|maximum)|allowed to|able to|possible|normal$|any way to|how (?:he|she|they)',
  '(?<!\\b(?:which|what|who|when)\\b.*)(?:do|does) (?:i|we) (?:need|have to|lose|get|earn)(?! to (?:sign|confirm|quote|do|pay|deliver|invoice|approve) (?:for )?any)|what do (?:i|we) (?:get|earn) for|what should i (?:change|put|enter|write)',
  'what (?:happens|if|now|next)|next step|what (?:do|should|can|shall) (?:i|we) do(?! PERIOD| first| with (?:my|our) points)|what to do|(?:my|our) options',
  '(?:i am|we are) new|what (?:do|should|must) (?:i|we) (?:set up|fill in|prepare)',
  '(?:says|shows|showing|stuck on) (?:waiting to send|not sent|saved copy|no rate|too late)',
  `(?:will|does|do) (?!i |we )${PARTY} (?:get to |ever )?(?:see|know|find out)|(?<!(?:which|what|any) )(?!i |we )${PARTY} (?:must|will see|can see)`,
  'can (?:it|hawser|the (?:app|system)) (?!still|make it|arrive|come|be)\\w+',
  '^(?:is|are) (?:my|our) .*(?:visible|hidden|private|confidential|secret|public)',
  'can not|(?:will|does|do) not (?:let|work|accept|allow|send)',
  '^(?:i |we )?(?:want|need|would like|like|have) to(?! know| see)|what i do',
  'who (?:can|may|has to|must|should|needs to|is supposed to) (?!supply|deliver|serve|pay us)\\w+|who (?:asks|signs|sees|decides|closes|approves|marks)|steps|(?:walk|guide|teach|talk) me|instructions (?:for|to|on)|difference between|means?',
);
const GENERAL_RULE = new RegExp(
  `^(?!.*\\b(?:have|there|got|without|no|waiting|needs?|with|has)(?: \\w+)? an? ).*\\ban? (?:\\w+ )?${RECORD}\\b|^(?:do|does|are|will|when do) (?:${RECORD}|points)\\b|\\b(?:if|why)\\b`,
);
const ACTION_REQUEST = new RegExp(
  `^(?:please |just |ok |now |go ahead and |(?:can|could|would|will) you |i (?:want|need) you to )*${ACTION_VERB}\\b(?! sure| link| code)`,
);
const DELEGATION = compileWords('please|you|for me|for us|my|our|the|all|this|it|me|[A-Z]{2,}|\\d+');
const OWNERSHIP = compileWords('my|our|we|i|us|mine|ours|for me');
const NAMED_RECORD = compileWords('VESSEL|COMPANY|RFQ|PO|INV|SHP|FRQ|CHR|FIX|TKT');
const DEFINITION = compileWords(
  'means?|meaning|stands? for|define|definition|explain|short for|full form|the (?:term|word|abbreviation)|what (?:is|are) (?:that|this|it|those)(?: about| for| paper| document| word)?$',
  'never heard of|what (?:is|are) (?:he|she|they) (?:saying|talking about)|included in (?:that|this|it)$|does (?:that|this|it) (?:cover|include|involve)$',
);

const FACTUAL =
  /^(?:what (?:is|are|was|were|did|have|has)|which|when|who|any|anything|did|has|have|(?:is|are|was|were) (?:my|our|we|the)|am i|how (?:is|are|was)|how (?:much|many) (?:\w+ ){0,2}(?:did|have|has|is|are)|show|list)\b/;
const RULE_CUE = compileWords(
  'can|could|should|must|may|will|would|need|have to|(?:do|does) (?:i|we) (?!have)\\w+|if|when (?:i|we)|safe|secure|private',
);
const PARTICULAR_RECORD = compileWords(
  'did (?:i|we)|do (?:i|we) have(?! to)|^where is VESSEL|^which \\w+ were|^is the .*ed$',
  `^(?:\\w+ (?:of|on|for) )?(?:my|our) (?:\\w+ ){0,2}(?:${RECORD}|listing|jobs)$`,
);
const ADVICE = compileWords(
  '(?:what (?:price|rate)|how much) should|(?:fair|good|reasonable|going|market|average|typical) (?:price|rate)',
  '^(?!.*\\b(?:my|our|we|i)\\b).*(?:(?:bunker|fuel|oil) price|currency (?:to |vs )?currency|(?:exchange|currency) rate (?:PERIOD|now))',
  '^should (?:i|we) (?:lower|raise|buy|sell|invest)|^(?!.*\\b(?:my|our|we|i|quote|offer)\\b)what (?:is|are) .*(?:rate|price) .*(?:now|PERIOD)|(?:stocks|shares) (?:should|to buy)',
  'go (?:up|down)|forecast|predict|sue|court|lawyer|legal\\w*|liable|sanction\\w*|hs code (?:for|of)|(?:tax|duty) rate|how much (?:tax|duty)',
);

const RECORD_STATE_OPENINGS = [
  'did|has|was|were|have (?:i|we|the|my|our|any)|do (?:i|we) have(?! to)',
  '(?:is |are )?any(?:thing|one|body)?(?! way)',
  'who (?:has|did|is|are|made|sent|\\w{3,}ed)',
  `which (?:of (?:my|our)|\\w+ (?:am|are|have|did) (?:i|we)|${RECORD} (?:are|were|was|have|has|got))`,
  `how many ${RECORD}(?!.* (?:can|may|allowed|per|need))`,
  'show|list (?:my|our|all)|status of|(?:last|latest|next) \\w+ (?:on|for|of)',
];
const RECORD_STATE = new RegExp(`^${compileWords(...RECORD_STATE_OPENINGS).source}`);
// A noun phrase for a set of records: "cancelled requests", "orders we have not rated", "shipments with no ETA".
const RECORD_SET = new RegExp(
  `^(?:(?:my|our|all|open|late|overdue|un\\w+|\\w{3,}ed|\\w+est|freight|charter|credit|delivery) )*(?:${RECORD}s|rfqs|deliveries|notes|bills)` +
    '(?:$| (?:we|i|that|with|without|which|whose|still|past|over|under|missing|waiting|not \\w+ yet|not yet)\\b)',
);

export const asksAboutRecordState = ({ text, plainText }) => RECORD_STATE.test(text) || RECORD_SET.test(plainText);

export const asksForFacts = ({ text }) => FACTUAL.test(text);

/** Market, legal or tax advice, which neither the records nor the guides hold. */
export const asksForAdvice = ({ text }) => ADVICE.test(text);

export const namesRecord = ({ text }) => NAMED_RECORD.test(text);

export const mentionsOwnBusiness = (question) => OWNERSHIP.test(question.text) || namesRecord(question);

/** "How much is in our account?", but not "Which files can I upload?" */
const asksForOwnFacts = (question) =>
  asksForFacts(question) && mentionsOwnBusiness(question) && !RULE_CUE.test(question.text);

/** If no look-up answers such a question, a guide, a definition or a catalogue item would answer another one. */
export const asksOnlyForRecords = (question) =>
  !asksForGuidance(question) &&
  (asksAboutRecordState(question) || asksForOwnFacts(question) || PARTICULAR_RECORD.test(question.text));

export const asksAboutOwnRecords = (question) =>
  mentionsOwnBusiness(question) ||
  asksAboutRecordState(question) ||
  /^(?:where|when|which|have|list|status|is the|are the|how many)\b/.test(question.text);

export const asksForDefinition = ({ text }) => DEFINITION.test(text);

/** "How do I nominate an agent?" A definition does not say how, except how to calculate something. */
export const asksHowTo = ({ text }) => /\bhow (?:to|(?:do |can |should )?(?:i|we))\b(?! calculate)/.test(text);

/** "What is a debit note?", or "What does a surveyor do?" */
export const asksWhatTermIs = ({ text }) => /^what (?:is an?(?: \w+){1,3}|does an?(?: \w+){1,3} do)$/.test(text);

/** "How do I cancel an order?", or "When does a quote expire?" */
export const asksForGuidance = (question) =>
  PROCEDURE.test(question.text) ||
  (GENERAL_RULE.test(question.text) && !namesRecord(question) && !asksAboutRecordState(question));

const STATEMENT =
  /^(?!wh|how|(?:is|are|do|does|am|will|total) )(?:\w+ ){1,3}(?:is|are|was|were|has|got|not|did|does)\b/;
const BARE_COMMAND = new RegExp(
  `^(?:${ACTION_VERB}|track|compare|invoice|dispute|deliver|quote|request|offer|rate) ${RECORD}$`,
);

/** A statement ("my order is late") or a bare command ("confirm order") may ask what to do. */
export const mayAskForGuidance = (question) =>
  !asksAboutRecordState(question) &&
  (STATEMENT.test(question.text) || question.text.startsWith('when do i ') || BARE_COMMAND.test(question.text));

/** "Where can I see my unpaid invoices?" */
export const asksToSeeRecords = ({ text }) =>
  /^(?:(?:where|how) (?:do |can )?|can |could )(?:i|we|to) (?:see|find|check|view|get)(?: \w+)? (?:my|our)\b/.test(
    text,
  );

/** "Cancel my order." A bare "cancel order" is a search of the guides. */
export const asksForAction = ({ text }) => ACTION_REQUEST.test(text) && DELEGATION.test(text) && !PROCEDURE.test(text);

const PLACEHOLDER_NOUNS = {
  VESSEL: 'vessel',
  RFQ: 'request',
  PO: 'order',
  INV: 'invoice',
  SHP: 'shipment',
  FRQ: 'freight request',
  CHR: 'charter request',
  FIX: 'fixture',
  TKT: 'ticket',
  SIZE: 'dwt',
};

/** The question with a common noun for each name, as the guides would put it. */
export const generaliseText = ({ text, otherCompanies }) =>
  text.replace(/\b[A-Z]{2,}\b/g, (placeholder) =>
    placeholder === 'COMPANY' ? otherCompanies[0].roles[0] : (PLACEHOLDER_NOUNS[placeholder] ?? ''),
  );

const QUESTION_START = /^(?:how|where|what|which|when|who|can|any|anything|is there)\b/;
const BACK_REFERENCE = compileWords(
  'it|its|that|this(?! week| month| year)|these|those|they|them|their|he|him|his|she|her|one|same',
);
const MIN_CLAUSE_WORDS = 3;

/** The first of several clauses that is a question by itself: "been away 3 days, [what is pending for me]". */
export function findStandaloneClause(rawText) {
  const clauses = rawText.trim().split(/[,.;?!]\s+/);
  const isStandalone = (text) =>
    QUESTION_START.test(text) && !BACK_REFERENCE.test(text) && splitWords(text).length >= MIN_CLAUSE_WORDS;
  return clauses.length > 1 ? clauses.find((clause) => isStandalone(normaliseText(clause))) : undefined;
}

/** The first of two questions: "[what is laycan] and how do I enter it?" */
export const findFirstQuestion = (rawText) =>
  /^((?:how|what|where|can|who)\b.+?),? and (?:how|what|who|when|where|will|can|do)\b/i.exec(rawText)?.[1];

const MAIN_CLAUSE = /\b(?:how|where|what|can|could|is there|do (?:i|we))\b.*?(?= (?:for|because|so|but|since)\b|$)/;
const CIRCUMSTANCE = new RegExp(`\\b(?:in|at|on|after|before|during) (?:the|my|our) (?!${RECORD})\\w+`, 'g');

/** The part that asks, without story, place, time or purpose: "truck is here, [where do i sign] on the quay for the paint". */
export const findMainClause = (text) => (MAIN_CLAUSE.exec(text)?.[0] ?? text).replace(CIRCUMSTANCE, '');
