import { combineAnswers } from './format.js';
import { freightInbox } from './freight.js';
import { inbox } from './requests.js';

const defineOutcomeLookup = (description, inboxLookup, undecidedState) => ({
  description,
  run: async (actor, { from, to }) =>
    combineAnswers([
      await inboxLookup.run(actor, { from, to, state: undecidedState }),
      await inboxLookup.run(actor, { from, to, state: 'won', pick: 'latest' }),
      await inboxLookup.run(actor, { from, to, state: 'lost', pick: 'latest' }),
    ]),
});

export const quoteOutcomes = defineOutcomeLookup(
  'How many of a supplier’s quotes are undecided, won and lost.',
  inbox,
  'undecided',
);

export const freightQuoteOutcomes = defineOutcomeLookup(
  'How many of a forwarder’s quotes are undecided, won and lost.',
  freightInbox,
  'quoted',
);
