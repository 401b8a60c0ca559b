const MAX_PARAMETER_COUNT = 999;

/** Syntax that the SQLite 3.9 of Android 7 lacks. */
const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\)\s*OVER\b/i,
  FILTER: /\bFILTER\s*\(/i,
  'row values':
    /\b(WHERE|AND|OR|ON|NOT|SET)\s*\([^(),]+(,[^(),]+)+\)\s*([=<>]|(NOT\s+)?IN\b)/i,
  'JSON functions': /\bjsonb?(_\w+)?\s*\(|->/i,
  'newer built-in functions':
    /\b(iif|concat(_ws)?|format|unixepoch|string_agg|ceil|floor|sqrt|pow|pragma_\w+)\s*\(/i,
  STRICT: /\bSTRICT\b/i,
  'NULLS FIRST and NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'generated columns': /\bGENERATED\s+ALWAYS\b/i,
  'RENAME COLUMN and DROP COLUMN': /\b(RENAME|DROP)\s+COLUMN\b/i,
  sqlite_schema: /\bsqlite_schema\b/i,
  'several statements in one string': /;\s*\S/,
};

/** Throws if the statement would fail on the oldest supported Android version. */
export const assertCompatibleSql = (
  sql: string,
  parameterCount: number,
): void => {
  const sqlWithoutLiterals = sql.replace(/'[^']*'/g, "''");
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sqlWithoutLiterals)) {
      throw new Error(`SQLite 3.9 does not support ${feature}: ${sql}`);
    }
  }
  if (parameterCount > MAX_PARAMETER_COUNT) {
    throw new Error(
      `A statement takes at most ${MAX_PARAMETER_COUNT} parameters, received ${parameterCount}`,
    );
  }
  const placeholderCount = sqlWithoutLiterals.split('?').length - 1;
  if (placeholderCount !== parameterCount) {
    throw new Error(
      `Expected ${placeholderCount} parameters, received ${parameterCount}: ${sql}`,
    );
  }
};
