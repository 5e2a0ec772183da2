import { countOf } from '#domain/countOf.js';
import { dayOf } from '#domain/days.js';
import { stemText } from '../language/words.js';
import { readRoute } from './api.js';
import {
  formatEnum,
  formatParticulars,
  formatPeriod,
  formatPortCall,
  joinPhrases,
  joinSentences,
  MAX_ROWS,
} from './format.js';
import { defineListLookup } from './listLookup.js';
import { describeSelection, isInPeriod, selectRecords } from './selectRecords.js';

/** Port calls and spend are read vessel by vessel, so one answer covers at most this many. */
export const MAX_VESSELS_READ = 50;
export const VESSEL_LIMIT_NOTE = `I read only the first ${MAX_VESSELS_READ} vessels. Name one for an exact answer.`;

export const VESSEL_SOURCE = {
  description: 'The company’s own vessels: IMO number, type, flag, DWT, status and next port call.',
  noun: 'vessel',
  path: '/vessels',
  listLink: { screen: 'Fleet' },
  isSearchable: true,
  defaultStates: ['all'],
  states: {
    all: { label: 'in your fleet' },
    active: { label: 'active in your fleet', query: { status: 'active' } },
    idle: { label: 'idle in your fleet', query: { status: 'idle' } },
    chartered: { label: 'of yours on charter', query: { status: 'chartered' } },
    listed: { label: 'of yours listed for charter', includes: ({ listing }) => Boolean(listing) },
  },
  listTexts: ({ name, imo, type, flagName }) => [name, imo, formatEnum(type), flagName],
  presentRow: (vessel) => ({
    title: vessel.name,
    text: joinSentences(
      `${formatParticulars(vessel)}, IMO ${vessel.imo}`,
      vessel.listing ? `${vessel.status}, and listed for charter` : vessel.status,
      `${countOf(vessel.openOrderCount, 'open order')}${vessel.atRiskCount > 0 ? `, ${vessel.atRiskCount} at risk` : ''}`,
    ),
    link: { screen: 'Vessel', params: { id: vessel.id } },
  }),
  readDetails: (_actor, { nextCall }) =>
    nextCall ? `Next call: ${formatPortCall(nextCall)}.` : 'No port call is planned.',
};

export const vessels = defineListLookup(VESSEL_SOURCE);

export const portCalls = {
  description: 'Coming port calls of the company’s own vessels: port, ETA, ETD, berth and agent.',
  filterNames: ['vessel', 'names', 'from', 'to'],
  async run(actor, { vessel, names = [], keywords = [], from, to }) {
    const { records } = await selectRecords(actor, VESSEL_SOURCE, { vessel });
    const scheduledVessels = records.filter(({ nextCall }) => nextCall);
    const calls = [];
    for (const { id, name } of scheduledVessels.slice(0, MAX_VESSELS_READ)) {
      const { items } = await readRoute(actor, '/vessels/:id/port-calls', { id });
      calls.push(...items.map((call) => ({ ...call, vesselName: name })));
    }

    const isAtPort = (call, word) => stemText(word).every((stem) => stemText(call.portName).includes(stem));
    const isKnown = (word) => calls.some((call) => isAtPort(call, word));
    const portWords = [...names, ...keywords.filter(isKnown)];
    const matching = calls
      .filter((call) => portWords.every((word) => isAtPort(call, word)))
      .filter(({ eta, etd }) => isInPeriod(dayOf(eta), { to }) && isInPeriod(dayOf(etd), { from }))
      .sort((first, second) => first.eta.localeCompare(second.eta));
    const criteria = joinPhrases(
      vessel && `for ${vessel}`,
      portWords.length > 0 && `matching “${portWords.join(' ')}”`,
      formatPeriod({ from, to }),
    );
    return {
      source: 'records',
      text: joinSentences(
        describeSelection({ count: matching.length, criteria }, 'planned port call'),
        matching.length > MAX_ROWS && `Here are the next ${MAX_ROWS}`,
      ),
      rows: matching.slice(0, MAX_ROWS).map((call) => ({
        title: call.vesselName,
        text: `${formatPortCall(call)}.`,
        link: { screen: 'Vessel', params: { id: call.vesselId } },
      })),
      note: joinPhrases(
        'Times are local. Hawser has no live positions.',
        scheduledVessels.length > MAX_VESSELS_READ && VESSEL_LIMIT_NOTE,
      ),
      unmatchedWords: keywords.filter((word) => !isKnown(word)),
    };
  },
};
