import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { undoHistoryStrings } from '../../src/i18n/undo-history';
import { ANNOUNCEMENT_DELAY_MS } from '../../src/ui/use-announcement';
import { recordAnnouncements } from '../support/announcements';
import { consumeStock, listRemainingAmounts, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, pressButton } from '../support/user-actions';

async function launchWithMilk(url = '/') {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home, {
    packageCount: 2,
    expiry: { date: '2027-01-09', kind: 'useBy' },
  });
  consumeStock(home, productId, { amountMilli: 200_000 });
  await launchApp(services, url);
  await advanceTime(ANNOUNCEMENT_DELAY_MS);
  return { services, listAmounts: () => listRemainingAmounts(home, productId) };
}

const getMilkRow = () => screen.getByRole('button', { name: /^Süt, / });

describe('a pantry row', () => {
  test('reads as one sentence', async () => {
    await launchWithMilk();

    expect(getMilkRow()).toHaveAccessibleName('Süt, 1,8 L, 2 paket, öğreniyor, SKT yarın');
  });

  test('offers consumption as an action', async () => {
    const { listAmounts } = await launchWithMilk();
    const [action] = getMilkRow().props.accessibilityActions;

    fireEvent(getMilkRow(), 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await advanceTime();

    expect(action.label).toBe('Süt: tüket');
    expect(listAmounts()).toEqual([600_000, 1_000_000]);
  });
});

describe('announcements', () => {
  const consumeMilk = () => pressButton('Süt: tüket');

  test('the first result is followed by where to undo it', async () => {
    await launchWithMilk();

    expect(await recordAnnouncements(consumeMilk)).toEqual([
      expect.stringContaining('200 ml'),
      undoHistoryStrings.spokenHint,
    ]);
  });

  test('a repeated result is spoken again, without the hint', async () => {
    await launchWithMilk();
    const [result] = await recordAnnouncements(consumeMilk);

    expect(await recordAnnouncements(consumeMilk)).toEqual([result]);
  });

  test('an undo is spoken', async () => {
    await launchWithMilk();
    await consumeMilk();

    expect(await recordAnnouncements(() => pressButton('Geri al'))).toEqual(['Geri alındı']);
  });

  test('every error of a form is spoken', async () => {
    await launchWithMilk('/profile');

    const announcements = await recordAnnouncements(() => pressButton('Kaydet'));

    expect(announcements).toHaveLength(4);
    expect(announcements).toEqual(screen.getAllByRole('alert').map(({ props }) => props.children));
  });

  test('the new month is spoken after a step', async () => {
    await launchWithMilk('/expenses');

    expect(await recordAnnouncements(() => pressButton('Önceki ay'))).toEqual(['Aralık 2026']);
  });
});

describe('focus', () => {
  async function getFocusedProps() {
    await advanceTime(ANNOUNCEMENT_DELAY_MS);
    const [view] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
    return view.props;
  }

  beforeEach(async () => {
    await launchWithMilk('/homes');
    await pressButton('Ev: seçenekler');
  });

  test('moves to the title of a dialog', async () => {
    expect(await getFocusedProps()).toMatchObject({ role: 'heading', children: 'Ev' });
  });

  test('returns to the control that opened the dialog', async () => {
    await pressButton('Vazgeç');

    expect(await getFocusedProps()).toMatchObject({ accessibilityLabel: 'Ev: seçenekler' });
  });
});

test('the escape gesture closes a screen', async () => {
  await launchWithMilk('/about');

  fireEvent(screen.getByRole('heading', { name: 'Hakkında' }), 'accessibilityEscape');
  await advanceTime();

  expect(getMilkRow()).toBeVisible();
});

test('a toast is dismissed without its action', async () => {
  const { listAmounts } = await launchWithMilk();
  await pressButton('Süt: tüket');

  await pressButton('Mesajı gizle');

  expect(screen.queryByRole('button', { name: 'Geri al' })).toBeNull();
  expect(listAmounts()).toEqual([600_000, 1_000_000]);
});
