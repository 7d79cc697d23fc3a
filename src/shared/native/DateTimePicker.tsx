import {useMemo} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DateTimePickerProps} from '../ports/dateTimePicker';

// By default, a modal forces an iPhone into portrait.
const IOS_MODAL_PROPS = {supportedOrientations: ['portrait', 'landscape']};

// The picker runs in UTC, so the device's zone and its clock changes cannot shift a value.
export const DateTimePicker = ({
  mode,
  value,
  language,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const date = useMemo(
    () => new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    [mode, value],
  );

  const handleConfirm = (picked: Date) => {
    const isoText = picked.toISOString();
    onConfirm(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
  };

  return (
    <DateTimePickerModal
      isVisible
      is24Hour
      mode={mode}
      date={date}
      timeZoneName="UTC"
      locale={language === 'en' ? 'en_GB' : language}
      confirmTextIOS={labels.confirm}
      cancelTextIOS={labels.cancel}
      modalPropsIOS={IOS_MODAL_PROPS}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
};
