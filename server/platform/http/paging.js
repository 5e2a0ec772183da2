import { countRows, findRows } from '../database/plainRows.js';

/** The `limit` and `offset` of a list's page. */
export const pageWindow = ({ page, pageSize }) => ({ limit: pageSize, offset: (page - 1) * pageSize });

export const listPage = ({ page, pageSize }, items, total) => ({ items, page, pageSize, total });

/** One page of a list that is already in memory. */
export function slicePage(query, all) {
  const { limit, offset } = pageWindow(query);
  return listPage(query, all.slice(offset, offset + limit), all.length);
}

/** One page of a model's rows, for the options of `findRows`. `present` gets all rows at once, to batch its lookups. */
export async function findRowPage(model, query, options, present) {
  const window = pageWindow(query);
  const rows = await findRows(model, Object.assign({}, options, window));
  const isLastPage = rows.length < window.limit && (rows.length > 0 || query.page === 1);
  // A join that does not filter would only slow the count.
  const include = options.include?.filter((join) => join.required || join.where);
  const total = isLastPage ? window.offset + rows.length : await countRows(model, { where: options.where, include });
  return listPage(query, await present(rows), total);
}

/** The id settles ties, so that no row shows on two pages or on none. */
export const NEWEST_FIRST = [
  ['createdAt', 'DESC'],
  ['id', 'DESC'],
];

/** A condition from the filters of a list that the caller did give. */
export const givenFilters = (filters) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value != null));
