import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {Chip} from '../Chip';
import {Row} from '../Layout';
import type {Option} from '../option';
import {FieldFrame, type FieldLabels} from './FieldFrame';

type ChipListFieldProps = FieldLabels & {
  items: Option<string>[];
  addLabel: string;
  onAdd: () => void;
  onRemove: (value: string) => void;
};

/** Chosen items as removable chips, with a button that opens the caller's picker. */
export const ChipListField = ({
  items,
  addLabel,
  onAdd,
  onRemove,
  ...labels
}: ChipListFieldProps) => {
  const {t} = useTranslation();
  return (
    <FieldFrame {...labels}>
      <Row gap="small" isWrapping>
        {items.map(({value, label}) => (
          <Chip
            key={value}
            aria-label={t('removeItem', {item: label})}
            label={label}
            trailingIcon={X}
            isSelected
            onPress={() => onRemove(value)}
          />
        ))}
        <Button label={addLabel} variant="neutral" icon={Plus} onPress={onAdd} />
      </Row>
    </FieldFrame>
  );
};
