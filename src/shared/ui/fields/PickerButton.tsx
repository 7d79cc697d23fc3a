import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import {FieldFrame, type FieldLabels, fieldStyles} from './FieldFrame';

type PickerButtonProps = FieldLabels & {
  valueText: string | null | undefined;
  icon: LucideIcon;
  onPress: () => void;
};

/** Looks like a field, and opens a picker. */
export const PickerButton = ({valueText, icon, onPress, ...labels}: PickerButtonProps) => {
  const {t} = useTranslation();
  const text = valueText || t('choose');
  return (
    <FieldFrame {...labels}>
      <Tappable
        aria-label={`${labels.label}: ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.button, Boolean(labels.error) && fieldStyles.invalid]}
      >
        <AppText color={valueText ? 'ink' : 'muted'}>{text}</AppText>
        <Icon icon={icon} color="muted" size={20} />
      </Tappable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({button: {justifyContent: 'space-between'}});
