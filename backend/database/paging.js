// Cuts lists into pages. A cursor is the sequence number of the last row that was sent.
const { PAGE_SIZE } = require('../../rules/sharing');

const rowsBefore = ({ cursor, page = 1 }) => (cursor === undefined ? (page - 1) * PAGE_SIZE : 0);

/** Makes a list from up to one row more than a page holds. Each row has a `position`. */
function listOf(rows, present) {
  const page = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? String(page.at(-1).position) : null;
  return { items: page.map(present), nextCursor };
}

/** Narrows a query to the rows that `listOf` needs. `direction` is 'asc' or 'desc'. */
function onePage(query, column, direction, paging) {
  if (paging.cursor !== undefined) {
    query.where(column, direction === 'asc' ? '>' : '<', paging.cursor);
  }
  return query
    .select({ position: column })
    .orderBy(column, direction)
    .offset(rowsBefore(paging))
    .limit(PAGE_SIZE + 1);
}

module.exports = { listOf, onePage, rowsBefore };
