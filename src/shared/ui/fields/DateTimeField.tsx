import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatLocalDate} from '../../../../domain/time/formatDate';
import {useLanguage} from '../../hooks/useLanguage';
import type {DateTimePickerProps} from '../../ports/dateTimePicker';
import {useServices} from '../../ports/services';
import type {FieldProps} from './FieldFrame';
import {PickerButton} from './PickerButton';

type LocalizedPickerProps = Omit<DateTimePickerProps, 'language' | 'labels'> & {title: string};

export const LocalizedPicker = ({title, ...pickerProps}: LocalizedPickerProps) => {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  return (
    <DateTimePicker
      {...pickerProps}
      language={useLanguage()}
      labels={{title, confirm: t('done'), cancel: t('cancel')}}
    />
  );
};

type DateTimeFieldProps = FieldProps<string> & {
  mode: 'date' | 'time';
  /** Where the picker opens while the field is empty. */
  initialValue: string;
};

export const DateTimeField = ({
  label,
  hint,
  error,
  mode,
  value,
  initialValue,
  onChange,
}: DateTimeFieldProps) => {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value && mode === 'date' ? formatLocalDate(value, language) : value;

  const handleConfirm = (picked: string) => {
    setIsOpen(false);
    onChange(picked);
  };

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        valueText={valueText}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocalizedPicker
          title={label}
          mode={mode}
          value={value || initialValue}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
