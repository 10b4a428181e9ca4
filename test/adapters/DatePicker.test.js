import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatePicker } from '../../src/adapters/DatePicker.js';
import { pressControl } from '../support/renderApp.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getNativeProps() {
  return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock.lastCall[0];
}

function renderPicker(onSelect) {
  render(<DatePicker isVisible title="Date" value="2025-03-01" onSelect={onSelect} onClose={() => {}} />, {
    wrapper: SafeAreaProvider,
  });
}

test('opens on the local calendar date', () => {
  renderPicker(() => {});

  expect(getNativeProps().value).toEqual(new Date(2025, 2, 1));
});

test('gives the picked local date as YYYY-MM-DD', async () => {
  const onSelect = jest.fn();
  renderPicker(onSelect);

  act(() => getNativeProps().onValueChange({}, new Date(2024, 1, 29, 23, 30)));
  if (Platform.OS === 'ios') await pressControl('Done');

  expect(onSelect).toHaveBeenCalledWith('2024-02-29');
});
