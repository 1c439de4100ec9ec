import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '../../i18n';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const i18n = createI18n('en');
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function Picker({ onSelect }: { onSelect(date: string): void }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={insets}>
        <DatePicker
          value="2027-01-10"
          maximumDate="2027-01-10"
          language="en"
          onSelect={onSelect}
          onDismiss={() => {}}
        />
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

test('iOS selects the last shown date on Done', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onSelect = jest.fn();
  render(<Picker onSelect={onSelect} />);
  for (const date of [new Date(2026, 11, 10), new Date(2026, 11, 24)]) {
    act(() => jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(changeEvent, date));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect.mock.calls).toEqual([['2026-12-24']]);
});

test('Android selects the local date, also late in the day', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onSelect = jest.fn();
  render(<Picker onSelect={onSelect} />);
  const dialog = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  dialog?.onValueChange?.(changeEvent, new Date(2027, 0, 9, 23, 30));
  expect(onSelect).toHaveBeenCalledWith('2027-01-09');
});

test('a render does not reopen the Android dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<Picker onSelect={() => {}} />);
  screen.rerender(<Picker onSelect={() => {}} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
