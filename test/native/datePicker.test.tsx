import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../../adapters/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function pickDate(date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('From'), 'valueChange', {}, date);
  } else {
    fireEvent.press(await screen.findByText('Jan 8, 2027'));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  }
}

test("the date from the platform's picker reaches onChange", async () => {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      label="From"
      value={new Date(2027, 0, 8)}
      valueText="Jan 8, 2027"
      languageTag="en"
      onChange={onChange}
    />,
  );

  await pickDate(new Date(2026, 11, 31));

  expect(onChange).toHaveBeenCalledWith(new Date(2026, 11, 31));
});
