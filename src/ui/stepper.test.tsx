import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { UiProviders } from '../../tests/support/ui-providers';
import { advanceTime } from '../../tests/support/user-actions';
import { Stepper } from './stepper';

jest.useFakeTimers();

function CountStepper() {
  const [value, setValue] = useState(1);
  return <Stepper label="Adet" value={value} minimum={1} maximum={4} onChange={setValue} />;
}

function holdIncreaseButton() {
  render(<CountStepper />, { wrapper: UiProviders });
  const button = screen.getByRole('button', { name: 'Adet: artır' });
  fireEvent(button, 'longPress');
  return button;
}

test('a held button repeats up to the maximum', async () => {
  holdIncreaseButton();

  await advanceTime(500);

  expect(screen.getByText('4')).toBeVisible();
});

test('releasing the button stops the repetition', async () => {
  const button = holdIncreaseButton();
  await advanceTime(100);

  fireEvent(button, 'pressOut');
  await advanceTime(500);

  expect(screen.getByText('2')).toBeVisible();
});
