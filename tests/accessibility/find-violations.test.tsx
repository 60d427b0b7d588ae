import { render } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { findViolations } from './find-violations';

test.each([
  { violation: '"" has no label', element: <Pressable role="button" /> },
  { violation: '"" has no label', element: <TextInput /> },
  { violation: '"Sil" has no supported role', element: <Pressable aria-label="Sil" /> },
  { violation: '"Vegan" has no checked state', element: <Pressable role="switch" aria-label="Vegan" /> },
  {
    violation: '"Close" has a label that is not Turkish',
    element: <Pressable role="button" aria-label="Close" />,
  },
  {
    violation: '"personalCare" has a label that is not Turkish',
    element: <TextInput aria-label="personalCare" />,
  },
  { violation: '"" is a live region, which iOS ignores', element: <View aria-live="polite" /> },
  {
    violation: '"Sil" is nested in an accessible element',
    element: (
      <View accessible>
        <Pressable role="button" aria-label="Sil" />
      </View>
    ),
  },
])('reports that $violation', ({ violation, element }) => {
  render(element);

  expect(findViolations()).toEqual([violation]);
});
