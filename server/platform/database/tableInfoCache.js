const COLUMN_TYPES_QUERY = 'PRAGMA table_info(';
const SCHEMA_CHANGE = /^(CREATE|ALTER|DROP)\s/i;

/** Wraps a SQLite dialect module. Before each SELECT, Sequelize queries the column types of every table in it. */
export function withTableInfoCache({ Database }) {
  const rowsBySql = new Map();

  function invalidateCache(sql) {
    if (SCHEMA_CHANGE.test(sql)) rowsBySql.clear();
  }

  class CachingDatabase extends Database {
    run(sql, ...rest) {
      invalidateCache(sql);
      super.run(sql, ...rest);
    }

    all(sql, ...rest) {
      invalidateCache(sql);
      if (!sql.startsWith(COLUMN_TYPES_QUERY)) return super.all(sql, ...rest);

      const callback = rest.at(-1);
      if (rowsBySql.has(sql)) return callback(null, rowsBySql.get(sql));
      super.all(sql, (error, rows) => {
        if (rows?.length > 0) rowsBySql.set(sql, rows);
        callback(error, rows);
      });
    }
  }

  return { Database: CachingDatabase };
}
