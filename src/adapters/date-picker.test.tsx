import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the props that reached the library. */
function renderCalendar(onSelect = jest.fn()) {
  render(
    <datePicker.Calendar
      initialDate="2027-03-15"
      isDark={false}
      accentColor="#1F6B45"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('the calendar opens on the initial date in local time', () => {
  expect(renderCalendar().value).toEqual(new Date(2027, 2, 15));
});

test('a selection just after local midnight keeps its local date', () => {
  const onSelect = jest.fn();
  renderCalendar(onSelect).onValueChange({}, new Date(2027, 2, 20, 0, 30));
  expect(onSelect).toHaveBeenCalledWith('2027-03-20');
});
