import { replayStockEvents } from './replay-stock-events';

function createLitre(id, createdTimestamp = '0') {
  return { id, initialMilli: 1000, remainingMilli: 1000, expiry: null, createdTimestamp };
}

function createEvent(createdTimestamp, operation, amountMilli, packageId = 'a') {
  return { createdTimestamp, operation, amountMilli, packageId, kind: 'consumed', date: '2027-01-08' };
}

function getRemainingAmounts(packages, events) {
  const movements = replayStockEvents(packages, events);
  return packages.map(
    (stock) =>
      movements.findLast(({ packageId }) => packageId === stock.id)?.remainingMilli ?? stock.remainingMilli,
  );
}

test('two subtractions of 700 from two litres leave 600', () => {
  const events = [createEvent('1', 'subtract', 700), createEvent('2', 'subtract', 700)];
  expect(getRemainingAmounts([createLitre('a'), createLitre('b')], events)).toEqual([0, 600]);
});

test('two reports of half remaining leave half', () => {
  const events = [createEvent('1', 'setRemaining', 500), createEvent('2', 'setRemaining', 500)];
  expect(getRemainingAmounts([createLitre('a'), createLitre('b')], events)).toEqual([500, 1000]);
});

test('stock does not go below 0', () => {
  expect(getRemainingAmounts([createLitre('a')], [createEvent('1', 'subtract', 1500)])).toEqual([0]);
});

test('an overflow does not carry into a package stocked after the event', () => {
  const packages = [createLitre('a'), createLitre('b', '2')];
  expect(getRemainingAmounts(packages, [createEvent('1', 'subtract', 1500)])).toEqual([0, 1000]);
});

test('events apply in timestamp order', () => {
  const events = [createEvent('2', 'subtract', 100), createEvent('1', 'setRemaining', 500)];
  expect(getRemainingAmounts([createLitre('a')], events)).toEqual([400]);
});

test('a correction cannot exceed the initial amount', () => {
  const events = [createEvent('1', 'subtract', 300), createEvent('2', 'setRemaining', 5000)];
  expect(getRemainingAmounts([createLitre('a')], events)).toEqual([1000]);
});

test('an event of a deleted package has no effect', () => {
  expect(replayStockEvents([createLitre('a')], [createEvent('1', 'subtract', 300, 'deleted')])).toEqual([]);
});
