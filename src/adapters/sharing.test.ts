import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareText opens the share sheet with the text as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText('2 kg domates');
  expect(Share.share).toHaveBeenCalledWith({ message: '2 kg domates' });
});

test('shareFile opens the share sheet with the file and its type', async () => {
  await sharing.shareFile({ uri: 'file:///harcamalar.csv', name: 'harcamalar.csv', mimeType: 'text/csv' });
  expect(shareAsync).toHaveBeenCalledWith('file:///harcamalar.csv', { mimeType: 'text/csv' });
});
