import { countRows, findRows } from '../database/plainRows.js';

/** The `limit` and `offset` of a list's page. */
export const pageWindow = ({ page, pageSize }) => ({ limit: pageSize, offset: (page - 1) * pageSize });

export const listPage = ({ page, pageSize }, items, total) => ({ items, page, pageSize, total });

/** One page of a list that is already in memory. */
export function slicePage(query, all) {
  const { limit, offset } = pageWindow(query);
  return listPage(query, all.slice(offset, offset + limit), all.length);
}

async function readPage({ findAll, count }, query, options, present) {
  const window = pageWindow(query);
  const rows = await findAll(Object.assign({}, options, window));
  const isLastPage = rows.length < window.limit && (rows.length > 0 || query.page === 1);
  // A join that does not filter would only slow the count.
  const include = options.include?.filter((join) => join.required || join.where);
  const total = isLastPage ? window.offset + rows.length : await count({ where: options.where, include });
  return listPage(query, await present(rows), total);
}

/** One page of a model's instances. `present` gets all of them at once, so that it can batch its lookups. */
export const findPage = (model, query, options, present) =>
  readPage({ findAll: (page) => model.findAll(page), count: (filter) => model.count(filter) }, query, options, present);

/** `findPage` with the options and the plain rows of `findRows`. */
export const findRowPage = (model, query, options, present) =>
  readPage(
    { findAll: (page) => findRows(model, page), count: (filter) => countRows(model, filter) },
    query,
    options,
    present,
  );

/** The id settles ties, so that no row shows on two pages or on none. */
export const NEWEST_FIRST = [
  ['createdAt', 'DESC'],
  ['id', 'DESC'],
];

/** A condition from the filters of a list that the caller did give. */
export const givenFilters = (filters) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value != null));
