import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DateTimePickerProps} from '../ports/dateTimePicker';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/overlay/Sheet';

type PickerMode = DateTimePickerProps['mode'];

// The picker runs in UTC, so the device's zone and its clock changes cannot shift a value.
const parseValue = (mode: PickerMode, value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);

const formatValue = (mode: PickerMode, date: Date): string =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

/** A Sheet shares the modal of an enclosing Overlay. DateTimePickerModal would nest a second one. */
const IosPicker = ({mode, value, language, labels, onConfirm, onCancel}: DateTimePickerProps) => {
  const [date, setDate] = useState(() => parseValue(mode, value));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet title={labels.title} onClose={onCancel}>
      <NativeDateTimePicker
        display="spinner"
        mode={mode}
        value={date}
        timeZoneName="UTC"
        locale={language === 'en' ? 'en_GB' : language}
        style={styles.picker}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button label={labels.confirm} onPress={() => onConfirm(formatValue(mode, date))} />
    </Sheet>
  );
};

const AndroidPicker = ({mode, value, onConfirm, onCancel}: DateTimePickerProps) => {
  const date = useMemo(() => parseValue(mode, value), [mode, value]);
  return (
    <DateTimePickerModal
      isVisible
      is24Hour
      mode={mode}
      date={date}
      timeZoneName="UTC"
      onConfirm={pickedDate => onConfirm(formatValue(mode, pickedDate))}
      onCancel={onCancel}
    />
  );
};

export const DateTimePicker = (props: DateTimePickerProps) =>
  Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
