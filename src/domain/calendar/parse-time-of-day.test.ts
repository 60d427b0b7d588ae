import { parseTimeOfDay } from './parse-time-of-day';

test.each([
  ['9', 9, 0],
  ['09', 9, 0],
  ['21', 21, 0],
  ['0', 0, 0],
  ['9:30', 9, 30],
  ['09.30', 9, 30],
  ['9,30', 9, 30],
  ['9 30', 9, 30],
  ['930', 9, 30],
  ['130', 1, 30],
  ['0930', 9, 30],
  [' 18 : 05 ', 18, 5],
  ['2359', 23, 59],
])('"%s" is hour %d, minute %d', (text, hour, minute) => {
  expect(parseTimeOfDay(text)).toEqual({ isValid: true, value: hour * 60 + minute });
});

test.each(['', 'sabah', '9:5', '9:', '-9', '12345', '9:30:00'])('"%s" is unreadable', (text) => {
  expect(parseTimeOfDay(text)).toEqual({ isValid: false, cause: 'unreadable' });
});

test.each(['24', '24:00', '9:60', '970'])('"%s" is out of range', (text) => {
  expect(parseTimeOfDay(text)).toEqual({ isValid: false, cause: 'outOfRange' });
});
