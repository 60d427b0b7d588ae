import { getInstant } from '../../domain/calendar/local-date';
import { createNotification } from './create-notification';

function buildDigest(productNames) {
  const packages = productNames.map((productName) => ({
    productName,
    expiry: { date: '2027-01-10', kind: 'useBy' },
    home: { id: 'home', name: 'Yazlık' },
  }));
  return { date: '2027-01-09', deliveryTime: getInstant('2027-01-09', 9), packages };
}

test('two packages of a product make one line', () => {
  expect(createNotification(buildDigest(['Süt', 'Süt']), 1)).toMatchObject({
    title: '1 ürünün tarihine dikkat',
    body: 'Süt: SKT yarın',
  });
});

test('with several homes a line names its home', () => {
  expect(createNotification(buildDigest(['Süt']), 2).body).toBe('Süt (Yazlık): SKT yarın');
});

test('products after the fourth are counted', () => {
  const { body } = createNotification(buildDigest(['Süt', 'Ayran', 'Kefir', 'Lor', 'Kaymak', 'Krema']), 1);
  expect(body.split('\n').slice(3)).toEqual(['Lor: SKT yarın', 've 2 ürün daha']);
});
