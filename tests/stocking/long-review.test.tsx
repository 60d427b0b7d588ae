import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { stockingStrings } from '../../src/i18n/stocking';
import { recordAnnouncements } from '../support/announcements';
import { scrollList } from '../support/scroll-list';
import { stockProduct } from '../support/stock-builders';
import { listStock } from '../support/stocking-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { advanceTime, pressButton, typeText } from '../support/user-actions';

const FILLER_ROW_COUNT = 120;
const FILLER_SENTENCE = Array.from({ length: FILLER_ROW_COUNT }, () => '1 kilo elma').join(', ');

let services: FakeServices;
let home: TestHome;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
});

async function typeSentence(text: string) {
  await launchApp(services, '/add-by-name');
  await typeText('Ürün adı', text);
}

function queryRow(name: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${name}, \\d`) });
}

test('the name field is not remounted when rows replace the suggestions', async () => {
  await typeSentence('elm');
  const field = screen.getByLabelText('Ürün adı');

  await typeText('Ürün adı', FILLER_SENTENCE);

  expect(screen.getByLabelText('Ürün adı') === field).toBe(true);
});

test('the focused field is kept above the footer, which sits on the keyboard', async () => {
  await typeSentence('1 kilo elma');
  const getBottomOffset = () =>
    screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1)!.props.bottomOffset;
  const initialOffset = getBottomOffset();

  fireEvent(screen.getByRole('button', { name: '1 ürünü kilere ekle' }), 'layout', {
    nativeEvent: { layout: { height: 80 } },
  });

  expect(getBottomOffset()).toBe(initialOffset + 80);
});

test("a row's correction survives the recycling of its cell", async () => {
  await typeSentence(`1 kilo armut, ${FILLER_SENTENCE}`);
  await pressButton('Armut, paket sayısı: artır');

  await scrollList({ toRow: FILLER_ROW_COUNT });
  expect(queryRow('Armut')).toBeNull();
  await pressButton(/ürünü kilere ekle$/);

  expect(listStock(home).filter((stock) => stock.startsWith('Armut'))).toEqual(['Armut 1 kg', 'Armut 1 kg']);
});

test('a held stepper does not continue in the row that reuses its cell', async () => {
  await typeSentence(`1 kilo armut, ${FILLER_SENTENCE}`);
  fireEvent(screen.getByRole('button', { name: 'Armut, paket sayısı: artır' }), 'longPress');

  await scrollList({ toRow: FILLER_ROW_COUNT / 2 });
  await advanceTime(1000);
  await pressButton(/ürünü kilere ekle$/);

  expect(listStock(home).filter((stock) => stock.startsWith('Elma'))).toHaveLength(FILLER_ROW_COUNT);
});

describe('an unmounted row with an amount that cannot be stocked', () => {
  beforeEach(async () => {
    stockProduct(home, { name: 'Kömbe', size: { amountMilli: 4000, unit: 'pcs' } });
    await typeSentence(`${FILLER_SENTENCE}, yarım kilo kömbe`);
  });

  test('is announced on saving', async () => {
    const announcements = await recordAnnouncements(() => pressButton(/ürünü kilere ekle$/));

    expect(announcements).toContain(stockingStrings.sizeNeeded('Kömbe'));
  });

  test('is mounted when its editor is closed', async () => {
    expect(queryRow('Kömbe')).toBeNull();

    await pressButton(/ürünü kilere ekle$/);
    await pressButton('Kapat');

    expect(screen.getByRole('button', { name: /^Kömbe, 500 g, Miktarı düzeltin/ })).toBeOnTheScreen();
  });
});
