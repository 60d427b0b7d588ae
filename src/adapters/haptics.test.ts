import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

test.each(['success', 'warning'] as const)('%s plays the notification feedback of that type', (kind) => {
  haptics.playFeedback(kind);
  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test('selection plays the selection feedback', () => {
  haptics.playFeedback('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
