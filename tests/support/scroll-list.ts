import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { advanceTime } from './user-actions';

/** The height that `setup-react-native.js` gives every row. */
const ROW_HEIGHT = 60;

/** Scrolls the top screen's list until the entry at index `toRow` is at the top. */
export async function scrollList({ toRow }: { toRow: number }): Promise<void> {
  const list = screen.UNSAFE_getAllByType(FlashList.type).at(-1)!;
  fireEvent.scroll(list.findAllByType(ScrollView)[0], {
    nativeEvent: { contentOffset: { x: 0, y: toRow * ROW_HEIGHT } },
  });
  await advanceTime(500);
}
