import initSqlJs from 'sql.js';

/** Makes every database throw in place of a statement for which `shouldFail` is true. Returns the function that ends it. */
export async function injectStatementFailure(
  shouldFail: (statement: string) => boolean,
): Promise<() => void> {
  const database = new (await initSqlJs()).Database();
  const prototype = Object.getPrototypeOf(database.prepare('select 1'));
  database.close();
  // Each execution of a cached statement starts with `bind`.
  const { bind } = prototype;
  prototype.bind = function (parameters) {
    if (shouldFail(this.getSQL())) throw new Error('disk I/O error');
    return bind.call(this, parameters);
  };
  return () => {
    prototype.bind = bind;
  };
}

/** Includes `begin` and `commit`. */
export function isWriteStatement(statement: string): boolean {
  return !/^\s*(select|rollback)\b/i.test(statement);
}

/** Runs `runAction` while every statement that matches `pattern` fails. */
export async function runWithFailingStatements(pattern: RegExp, runAction: () => unknown): Promise<void> {
  const endFailure = await injectStatementFailure((statement) => pattern.test(statement));
  try {
    await runAction();
  } finally {
    endFailure();
  }
}
