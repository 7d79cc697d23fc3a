import type {Language} from '../../../domain/text/language';

/** The platform's picker, open while mounted. Values are `YYYY-MM-DD` or `HH:mm`, never instants. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: string;
  language: Language;
  labels: {title: string; confirm: string; cancel: string};
  onConfirm: (value: string) => void;
  onCancel: () => void;
};
