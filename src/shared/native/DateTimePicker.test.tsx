import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {DateTimePicker} from './DateTimePicker';

jest.useFakeTimers();
jest.mock('../ui/overlay/Sheet', () => ({Sheet: 'Sheet'}));

const LABELS = {title: 'Date', confirm: 'Valider', cancel: 'Annuler'};

const renderPicker = (mode, value) => {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<DateTimePicker mode={mode} value={value} language="fr" labels={LABELS} {...handlers} />);
  return handlers;
};

const getNativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

beforeEach(() => {
  Platform.OS = 'ios';
});

test.each([
  ['date', '1938-03-01'],
  ['time', '02:30'],
])('an unchanged %s is confirmed as it was', (mode, value) => {
  const {onConfirm} = renderPicker(mode, value);

  fireEvent.press(screen.getByText(LABELS.confirm));

  expect(onConfirm).toHaveBeenCalledWith(value);
});

test('the picker runs in UTC, and its result is read in UTC', () => {
  const {onConfirm} = renderPicker('time', '08:00');

  const timestamp = Date.parse('2000-01-01T23:45:00Z');
  fireEvent(getNativePicker(), 'change', {nativeEvent: {timestamp}});
  fireEvent.press(screen.getByText(LABELS.confirm));

  expect(getNativePicker().props.timeZoneName).toBe('UTC');
  expect(onConfirm).toHaveBeenCalledWith('23:45');
});

test('the result of Android’s dialog is read in UTC', () => {
  Platform.OS = 'android';
  const {onConfirm} = renderPicker('date', '2027-01-11');

  fireEvent(screen.UNSAFE_getByType(DateTimePickerModal), 'confirm', new Date('1938-03-01T23:30Z'));

  expect(onConfirm).toHaveBeenCalledWith('1938-03-01');
});

test('cancelling confirms nothing', () => {
  const {onConfirm, onCancel} = renderPicker('date', '2027-01-11');

  fireEvent(screen.UNSAFE_getByType('Sheet'), 'close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
