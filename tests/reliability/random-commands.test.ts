import { millisecondsInHour } from 'date-fns/constants';
import initSqlJs from 'sql.js';
import { createSeededRandom, type SeededRandom } from '../../bench/seeded-random';
import { createFakeDatabase, type FakeDatabase } from '../../dev/fakes/fake-database';
import { deleteHome } from '../../src/commands/delete-home';
import { reconcileAllHomes } from '../../src/commands/reconcile-automatic-items';
import { prepareDatabase } from '../../src/storage/prepare-database';
import { rebuildStockProjection } from '../../src/storage/projection/rebuild-stock-projection';
import { findPackage } from '../../src/storage/queries/packages';
import { addTestHome, getTestHome, type TestHome } from '../support/test-database';
import { readDerivedTables } from '../support/transfer';
import { listHomePackages, type CommandCase } from './support/command-case';
import { COMMAND_CASES } from './support/command-cases';
import { HISTORY_EDIT_CASES } from './support/history-edit-cases';
import { readTables } from './support/read-tables';
import { PURCHASE_CASES, STOCK_CHANGE_CASES } from './support/stock-cases';
import type { StockModel } from './support/stock-model';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const COMMANDS_PER_SEED = 250;
const UNDO_PROBABILITY = 0.15;
const RESTART_PROBABILITY = 0.02;
const CLOCK_CHANGE_PROBABILITY = 0.05;
/** Stock changes are listed three times, so that packages run out as well as accumulate. */
const WEIGHTED_CASES = [...COMMAND_CASES, ...STOCK_CHANGE_CASES, ...STOCK_CHANGE_CASES];

type Phone = { database: FakeDatabase; home: TestHome; model: StockModel };

/** Omits what no screen shows: timestamps, tombstones, the device clock, and rows without any value. */
function readVisibleRows({ connection }: TestHome, ignoredTables: string[] = []): string[] {
  return Object.entries(readTables(connection))
    .filter(([table]) => table !== 'device_state' && !ignoredTables.includes(table))
    .flatMap(([table, rows]) =>
      rows.flatMap(({ id, created_timestamp, field_timestamps, is_deleted, ...values }) =>
        is_deleted || Object.values(values).every((value) => value === null)
          ? []
          : JSON.stringify({ table, id, ...values }),
      ),
    );
}

function expectBalancesToEqualModel({ home, model }: Phone): void {
  const balances = listHomePackages(home);

  expect(balances.filter(({ remainingMilli }) => remainingMilli < 0)).toEqual([]);
  expect(Object.fromEntries(balances.map((balance) => [balance.packageId, balance.remainingMilli]))).toEqual(
    Object.fromEntries(model.map((stock) => [stock.id, stock.remainingMilli])),
  );
}

function expectProjectionToEqualReplay({ home }: Phone): void {
  const incrementalProjection = readDerivedTables(home);

  rebuildStockProjection(home.connection, home.homeId);

  expect(incrementalProjection).toEqual(readDerivedTables(home));
}

/** The model has no history, so an edit of the history is compared with a replay, and the model continues from it. */
function resetModelToReplay(phone: Phone): void {
  expectProjectionToEqualReplay(phone);
  for (const stock of phone.model) {
    const { initialMilli, remainingMilli, expiry } = findPackage(phone.home.connection, stock.id)!;
    Object.assign(stock, { initialMilli, remainingMilli, date: expiry?.date });
  }
}

function expectUndoToRestoreRows({ home }: Phone, commandCase: CommandCase, input: unknown): void {
  const ignoredTables = PURCHASE_CASES.includes(commandCase) ? ['products'] : [];
  const expectedRows = readVisibleRows(home, ignoredTables);

  home.undo(home.run(commandCase.command, input));

  const { name } = commandCase.command;
  expect({ [name]: readVisibleRows(home, ignoredTables) }).toEqual({ [name]: expectedRows });
}

async function restartPhone(phone: Phone): Promise<void> {
  const { homeId, now, connection } = phone.home;
  const expectedTables = readTables(connection);

  phone.database = createFakeDatabase(await initSqlJs(), phone.database.exportFile());
  await prepareDatabase(phone.database.connection, 'b');
  phone.home = getTestHome(phone.database.connection, homeId, now);

  expect(readTables(phone.home.connection)).toEqual(expectedTables);
}

/** Moves the clock backward or forward, and then does what the app does when the date changes. */
function changeClock(phone: Phone, random: SeededRandom): void {
  const offsetMs = random.getInteger(-5 * 24, 12 * 24) * millisecondsInHour;
  phone.home = phone.home.atTime(new Date(phone.home.now.getTime() + offsetMs));
  phone.home.run(reconcileAllHomes, undefined);
}

function pickCommand({ home }: Phone, random: SeededRandom): { commandCase: CommandCase; input: unknown } {
  for (;;) {
    const commandCase = random.pickItem(WEIGHTED_CASES);
    const inputs = commandCase.listInputs(home, random);
    if (inputs.length > 0) return { commandCase, input: random.pickItem(inputs) };
  }
}

async function createPhone(): Promise<Phone> {
  const database = createFakeDatabase(await initSqlJs());
  await prepareDatabase(database.connection, 'a');
  return { database, home: addTestHome(database.connection), model: [] };
}

test.each(SEEDS)(
  `${COMMANDS_PER_SEED} random commands with undos, restarts and clock changes match the model, seed %i`,
  async (seed) => {
    const random = createSeededRandom(seed);
    const phone = await createPhone();

    for (let commandIndex = 0; commandIndex < COMMANDS_PER_SEED; commandIndex += 1) {
      const { commandCase, input } = pickCommand(phone, random);
      const canUndo = commandCase.command !== deleteHome;
      if (canUndo && random.getFraction() < UNDO_PROBABILITY) {
        expectUndoToRestoreRows(phone, commandCase, input);
      } else {
        const commandRun = phone.home.run(commandCase.command, input);
        commandCase.updateModel?.(phone.model, input, commandRun);
        if (HISTORY_EDIT_CASES.includes(commandCase)) resetModelToReplay(phone);
      }
      expectBalancesToEqualModel(phone);

      if (random.getFraction() < CLOCK_CHANGE_PROBABILITY) changeClock(phone, random);
      if (random.getFraction() < RESTART_PROBABILITY) {
        await restartPhone(phone);
        expectProjectionToEqualReplay(phone);
      }
    }
    expectProjectionToEqualReplay(phone);
  },
);
