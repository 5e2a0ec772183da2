import { searchCountries } from '#domain/countries.js';
import { searchPorts } from '#domain/ports.js';
import { catalogueQuery, placeQuery } from '#domain/schemas/catalogue.js';
import { slicePage } from '#platform/http/paging.js';
import { anyone, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { listSections, readItem, searchCatalogue } from './queries.js';

export default [
  route('GET /catalogue', {
    summary: 'Search the catalogue by code or words, browse it, or list what your company has bought',
    answer:
      'A list of `{code, name, category, unit, description}`, best first, with `sections`, `understood`, `corrected`, `ignored` and `unknownCode`.',
    policy: signedIn,
    query: catalogueQuery,
    handle: ({ actor, query }) => searchCatalogue(actor.companyId, query),
  }),
  route('GET /catalogue/sections', {
    summary: 'List the sections that have items',
    answer: 'A list of `{category, title, count}`, all on one page.',
    policy: signedIn,
    handle: ({ actor }) => listSections(actor.companyId),
  }),
  route('GET /catalogue/:code', {
    summary: 'Read an item',
    answer: 'The item, with `otherSizes`: up to 100 of `{code, name, unit}`.',
    policy: signedIn,
    handle: ({ actor, params }) => readItem(actor.companyId, params.code),
  }),
  route('GET /countries', {
    summary: 'Search countries by name',
    answer: 'A list of `{code, name}`, best first.',
    policy: anyone,
    query: placeQuery,
    handle: ({ query }) => slicePage(query, searchCountries(query.q ?? '')),
  }),
  route('GET /ports', {
    summary: 'Search ports by name or UN/LOCODE',
    answer: 'A list of `{code, name, countryCode}`, best first.',
    policy: anyone,
    query: placeQuery,
    handle: ({ query }) => slicePage(query, searchPorts(query.q ?? '')),
  }),
];
