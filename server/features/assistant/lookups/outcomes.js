import { combineAnswers } from './format.js';
import { freightInbox } from './freight.js';
import { inbox } from './requests.js';

const defineOutcomeLookup = (description, inboxLookup) => ({
  description,
  run: async (actor) =>
    combineAnswers([
      await inboxLookup.run(actor, { state: 'quoted' }),
      await inboxLookup.run(actor, { state: 'won', pick: 'latest' }),
      await inboxLookup.run(actor, { state: 'lost', pick: 'latest' }),
    ]),
});

export const quoteOutcomes = defineOutcomeLookup('How many of a supplier’s quotes are undecided, won and lost.', inbox);

export const freightQuoteOutcomes = defineOutcomeLookup(
  'How many of a forwarder’s quotes are undecided, won and lost.',
  freightInbox,
);
