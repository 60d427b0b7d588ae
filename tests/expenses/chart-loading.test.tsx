import { fireEvent, screen } from '@testing-library/react-native';
import { chartSurface } from '../../src/adapters/chart/chart-surface';
import { recordExpense } from '../support/expense-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, pressControl } from '../support/user-actions';

// An eager import of the library would call this before it is initialized, and fail the whole file.
const mockRecordEvaluation = jest.fn();

jest.mock('echarts/core', () => {
  mockRecordEvaluation();
  return jest.requireActual('echarts/core');
});

test('the chart library is not evaluated before a chart is first shown', async () => {
  const { services, home } = await createTestApp();
  recordExpense(home);
  await launchApp({ ...services, chartSurface: { ...services.chartSurface, ...chartSurface } });
  await pressControl('tab', /Harcama/);
  expect(mockRecordEvaluation).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText(/harcama grafiği/), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await advanceTime();

  expect(mockRecordEvaluation).toHaveBeenCalledTimes(1);
});
