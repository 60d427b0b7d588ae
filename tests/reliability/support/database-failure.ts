import initSqlJs from 'sql.js';

/** Makes every database throw in place of a statement for which `shouldFail` is true. Returns the function that ends it. */
export async function injectStatementFailure(
  shouldFail: (statement: string) => boolean,
): Promise<() => void> {
  const { prototype } = (await initSqlJs()).Database;
  const { prepare } = prototype;
  prototype.prepare = function (statement, parameters) {
    if (shouldFail(statement)) throw new Error('disk I/O error');
    return prepare.call(this, statement, parameters);
  };
  return () => {
    prototype.prepare = prepare;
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
