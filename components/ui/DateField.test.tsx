import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';

function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Date').props;
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker shows and returns days of the local calendar', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-14" onChange={onChange} />);
  const picker = openPicker();

  expect(picker.value).toEqual(new Date(2027, 2, 14));
  picker.onValueChange({}, new Date(2027, 3, 2, 23, 59));
  picker.onValueChange({}, new Date(2027, 3, 3, 0, 1));
  expect(onChange.mock.calls).toEqual([['2027-04-02'], ['2027-04-03']]);
});
