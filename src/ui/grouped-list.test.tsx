import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { UiProviders } from '../../tests/support/ui-providers';
import { GroupedList } from './grouped-list';
import { ListCell } from './list-cell';
import { Text } from './primitives';

jest.useFakeTimers();

function NameList({ names }: { names: string[] }) {
  return (
    <GroupedList
      groups={[{ title: 'Meyve', items: names }]}
      getItemKey={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
    />
  );
}

test('the layout event of a removed row does not throw', () => {
  render(<NameList names={['Elma', 'Armut']} />, { wrapper: UiProviders });
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1)!.findByType(View).props;

  screen.rerender(<NameList names={['Elma']} />);

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 0, height: 0 } } })).not.toThrow();
});
