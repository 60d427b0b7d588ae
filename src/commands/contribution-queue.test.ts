import { stockProduct } from '../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../tests/support/test-database';
import { listPendingContributions } from '../storage/queries/pending-contributions';
import {
  type AttemptOutcome,
  deleteContribution,
  recordContributionAttempt,
  retryContribution,
} from './contribution-queue';

const BARCODE = '8690000000012';

let home: TestHome;
beforeEach(async () => {
  home = await createTestHome();
});

function stockAndContribute({ barcode = BARCODE, name = 'Kefir' } = {}) {
  return stockProduct(home, {
    product: { kind: 'barcode', barcode },
    correction: { name },
    isContributed: true,
  });
}

function getEntry() {
  return listPendingContributions(home.connection)[0]!;
}

/** Returns the delay until the next attempt, or `null` when there is none. */
function recordAttempt(outcome: AttemptOutcome): number | null {
  home.run(recordContributionAttempt, { contribution: getEntry().contribution, outcome });
  const { nextAttemptAtMs } = getEntry();
  return nextAttemptAtMs && nextAttemptAtMs - home.now.getTime();
}

test('a contribution holds product fields only', () => {
  stockAndContribute();
  expect(Object.keys(getEntry().contribution)).toEqual([
    'barcode',
    'name',
    'brand',
    'packageSize',
    'per100',
    'allergens',
    'traces',
    'ingredientsText',
  ]);
});

test('a temporary failure is retried 5 times with doubling delays', () => {
  stockAndContribute();
  const delaysMs = Array.from({ length: 6 }, () => recordAttempt('unavailable'));
  expect(delaysMs).toEqual([15_000, 30_000, 60_000, 120_000, 240_000, null]);
});

test('a rejection is not retried', () => {
  stockAndContribute();
  expect(recordAttempt('editRefused')).toBeNull();
});

test('a postponed attempt is not counted', () => {
  stockAndContribute();
  recordAttempt('postponed');
  expect(getEntry().failedAttemptCount).toBe(0);
});

test('a manual retry restarts the backoff', () => {
  stockAndContribute();
  recordAttempt('editRefused');
  home.run(retryContribution, BARCODE);
  expect(recordAttempt('unavailable')).toBe(15_000);
});

test('undoing the stocking withdraws the contribution', () => {
  home.undo(stockAndContribute());
  expect(listPendingContributions(home.connection)).toEqual([]);
});

test('values queued during a send stay queued when that send is accepted', () => {
  stockAndContribute();
  const { contribution } = getEntry();
  stockAndContribute({ name: 'Sade kefir' });
  home.run(recordContributionAttempt, { contribution, outcome: 'accepted' });
  expect(getEntry().contribution.name).toBe('Sade kefir');
});

test('a contribution deleted during a send stays deleted when that send fails', () => {
  stockAndContribute();
  const { contribution } = getEntry();
  home.run(deleteContribution, BARCODE);
  home.run(recordContributionAttempt, { contribution, outcome: 'unavailable' });
  expect(listPendingContributions(home.connection)).toEqual([]);
});

test('an in-store barcode is refused', () => {
  expect(() => stockAndContribute({ barcode: '2812345007501' })).toThrow(
    'no barcode that can be contributed',
  );
});
