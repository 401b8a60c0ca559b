import initSqlJs from 'sql.js';

/**
 * The native module of react-native-sqlite-storage over an in-memory database. Like the Java and
 * Objective-C modules, it runs every statement of a call even after one fails.
 */
export const createSqliteModule = ({ rewriteSql = sql => sql } = {}) => {
  let sqlite;
  const executeStatement = ({ sql, params }) => {
    try {
      const rows = [];
      sqlite.each(rewriteSql(sql), params, row => rows.push(row));
      // Android omits `rows` when there are none.
      return { type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch (error) {
      return { type: 'error', result: { message: error.message } };
    }
  };
  return {
    open: jest.fn(async (_options, onSuccess) => {
      sqlite = new (await initSqlJs()).Database();
      onSuccess();
    }),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setImmediate(() => onSuccess(executes.map(executeStatement))),
  };
};
