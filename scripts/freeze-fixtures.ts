import './register-sql-loader';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import initSqlJs from 'sql.js';
import { createSeededRandom } from '../bench/seeded-random';
import { createFakeDatabase } from '../dev/fakes/fake-database';
import { prepareDatabase } from '../src/storage/prepare-database';
import { COMMAND_CASES } from '../tests/reliability/support/command-cases';
import { readContents } from '../tests/reliability/support/read-contents';
import { addTestHome, type TestHome } from '../tests/support/test-database';
import { writeBackup, writeHome } from '../tests/support/transfer';

export type FixtureExpectations = ReturnType<typeof readContents> & { homeId: string; recoveryCode: string };

/** The second pass runs the commands that had no valid input during the first. */
function runEveryCommand(home: TestHome): void {
  const random = createSeededRandom(1);
  for (const { command, listInputs } of [...COMMAND_CASES, ...COMMAND_CASES]) {
    const inputs = listInputs(home, random);
    if (inputs.length > 0) home.run(command, random.pickItem(inputs));
  }
}

async function writeFixtures(outputDirectory: string): Promise<void> {
  const database = createFakeDatabase(await initSqlJs());
  await prepareDatabase(database.connection, 'a');
  const home = addTestHome(database.connection);
  runEveryCommand(home);
  await writeHome(home);
  const backup = await writeBackup(home);
  const expectations: FixtureExpectations = {
    homeId: home.homeId,
    recoveryCode: backup.code,
    ...readContents(home),
  };

  const filepath = join(outputDirectory, 'expected.json');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'database.sqlite'), database.exportFile());
  writeFileSync(join(outputDirectory, 'backup.kiler'), backup.bytes);
  writeFileSync(
    filepath,
    await format(JSON.stringify(expectations), { ...(await resolveConfig(filepath)), filepath }),
  );
}

const {
  positionals: [version],
  values: { force },
} = parseArgs({ allowPositionals: true, options: { force: { type: 'boolean' } } });
if (!version) throw new Error('Usage: tsx scripts/freeze-fixtures.ts <version> [--force]');

const outputDirectory = join(__dirname, '../tests/reliability/fixtures', version);
if (existsSync(outputDirectory) && !force) {
  throw new Error(`Version ${version} is already frozen. Pass --force only if it was never released.`);
}
void writeFixtures(outputDirectory);
