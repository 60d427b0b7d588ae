import initSqlJs from 'sql.js';
import { createSeededRandom } from '../../bench/seeded-random';
import { createFakeDatabase } from '../../dev/fakes/fake-database';
import { deleteHomeInSteps } from '../../src/commands/delete-home-in-steps';
import { addDietMember } from '../../src/commands/diet-profiles';
import { addScan } from '../../src/commands/scan-batch';
import { setPackageOpened } from '../../src/commands/store-package';
import { runLongCommand } from '../../src/commands/transfer/run-long-command';
import { prepareDatabase } from '../../src/storage/prepare-database';
import { fillEveryTable } from '../backup/fill-every-table';
import { addTypedItems } from '../support/shopping-builders';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { addTestHome, getTestHome, type TestHome } from '../support/test-database';
import { joinHome, receiveHome, restoreBytes, writeBackup, writeHome } from '../support/transfer';
import { BARCODES } from './support/command-case';
import { COMMAND_CASES } from './support/command-cases';
import { injectStatementFailure, isWriteStatement } from './support/database-failure';
import { readTables } from './support/read-tables';
import { collectImportedNames, listExportedFunctions } from './support/source-files';

/** `begin`, `commit` and the device clock, and at least one row. */
const MIN_WRITE_COUNT = 4;

/** Each returns the action to run on `home`. */
const LONG_COMMAND_CASES: Record<string, (home: TestHome) => Promise<() => Promise<unknown>>> = {
  async deleteHomeInSteps(home) {
    addTestHome(home.connection, { name: 'Yazlık' });
    const input = { homeId: home.homeId, newDeviceId: 'b' };
    return () => runLongCommand({ ...home, reportProgress: () => {} }, deleteHomeInSteps, input);
  },
  exportBackup: async (home) => () => writeBackup(home),
  exportHome: async (home) => () => writeHome(home),
  async mergeHome(home) {
    const partner = await joinHome(home);
    consumeStock(partner, stockProduct(partner, { name: 'Ayran' }).productId);
    const file = await writeHome(partner);
    return () => receiveHome(home, file);
  },
  async restoreBackup(home) {
    const backup = await writeBackup(home);
    stockProduct(home, { name: 'Ayran' });
    return () => restoreBytes(home, backup);
  },
};

let filledDatabase: { file: Uint8Array; homeId: string };

beforeAll(async () => {
  const database = createFakeDatabase(await initSqlJs());
  await prepareDatabase(database.connection, 'a');
  const home = addTestHome(database.connection);
  await fillEveryTable(home);
  const { packageId } = stockProduct(home, { name: 'Zeytinyağı' });
  home.run(setPackageOpened, { packageId, isOpened: true });
  home.run(addScan, { homeId: home.homeId, barcode: BARCODES[0]! });
  home.run(addDietMember, 'Deniz');
  addTypedItems(home, 'pirinç');
  filledDatabase = { file: database.exportFile(), homeId: home.homeId };
});

/** Returns a home in which every command has something to change. */
async function createFilledHome(): Promise<TestHome> {
  const { connection } = createFakeDatabase(await initSqlJs(), filledDatabase.file.slice());
  await prepareDatabase(connection, 'a');
  return getTestHome(connection, filledDatabase.homeId).afterDays(10);
}

/**
 * Runs `runAction` with its first write failing, then its second, until it completes. After each failure the
 * action must have thrown and the database must be unchanged. Returns the action's write count.
 */
async function failEachWrite({ connection }: TestHome, runAction: () => unknown): Promise<number> {
  const expectedTables = JSON.stringify(readTables(connection));
  for (let failingIndex = 0; ; failingIndex += 1) {
    let writeCount = 0;
    const endFailure = await injectStatementFailure(
      (statement) => isWriteStatement(statement) && writeCount++ === failingIndex,
    );
    const [{ status }] = await Promise.allSettled([Promise.resolve().then(runAction)]);
    endFailure();

    if (writeCount <= failingIndex) {
      expect(status).toBe('fulfilled');
      return writeCount;
    }
    expect({ failingIndex, status, tables: JSON.stringify(readTables(connection)) }).toEqual({
      failingIndex,
      status: 'rejected',
      tables: expectedTables,
    });
  }
}

test('every command that a feature imports has a case', () => {
  const importedNames = collectImportedNames('src/features');
  const commandNames = listExportedFunctions('src/commands')
    .filter(
      ({ name, firstParameter }) => importedNames.has(name) && firstParameter.endsWith('CommandContext'),
    )
    .map(({ name }) => name);
  const caseNames = [...COMMAND_CASES.map(({ command }) => command.name), ...Object.keys(LONG_COMMAND_CASES)];

  expect(commandNames).toContain('consumeProduct');
  expect(commandNames.filter((name) => !caseNames.includes(name))).toEqual([]);
});

describe('a failure at any write leaves the database unchanged', () => {
  test.each(COMMAND_CASES)('$command.name', async ({ command, listInputs }) => {
    const home = await createFilledHome();

    // An input can equal the stored values, so this continues to the first one that changes a row.
    let writeCount = 0;
    for (const input of listInputs(home, createSeededRandom(1))) {
      writeCount = await failEachWrite(home, () => home.run(command, input));
      if (writeCount >= MIN_WRITE_COUNT) break;
    }

    expect(writeCount).toBeGreaterThanOrEqual(MIN_WRITE_COUNT);
  });

  test('undoChanges', async () => {
    const home = await createFilledHome();
    const consumption = consumeStock(home, stockProduct(home).productId, { outcome: 'eaten' });

    expect(await failEachWrite(home, () => home.undo(consumption))).toBeGreaterThan(MIN_WRITE_COUNT);
  });

  test.each(Object.entries(LONG_COMMAND_CASES))('%s', async (_, prepareAction) => {
    const home = await createFilledHome();

    expect(await failEachWrite(home, await prepareAction(home))).toBeGreaterThanOrEqual(MIN_WRITE_COUNT);
  });
});
