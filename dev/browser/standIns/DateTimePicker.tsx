import {useState} from 'react';

import type {DateTimePickerProps} from '../../../src/shared/ports/dateTimePicker';
import {colors} from '../../../src/shared/theme/colors';
import {fonts} from '../../../src/shared/theme/typography';
import {ConfirmDialog} from '../../../src/shared/ui/overlay/ConfirmDialog';

const INPUT_STYLE = {
  padding: 12,
  border: `1px solid ${colors.outline}`,
  borderRadius: 24,
  font: `18px ${fonts.regular}`,
};

export const DateTimePicker = ({mode, value, labels, onConfirm, onCancel}: DateTimePickerProps) => {
  const [picked, setPicked] = useState(value);
  return (
    <ConfirmDialog
      title={labels.title}
      message=""
      confirmLabel={labels.confirm}
      cancelLabel={labels.cancel}
      onConfirm={() => onConfirm(picked || value)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={labels.title}
        value={picked}
        style={INPUT_STYLE}
        onChange={event => setPicked(event.target.value)}
      />
    </ConfirmDialog>
  );
};
