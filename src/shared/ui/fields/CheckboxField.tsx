import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import type {FieldProps} from './FieldFrame';

export const CheckboxField = ({label, hint, value, onChange}: FieldProps<boolean>) => (
  <ListRow
    role="checkbox"
    aria-checked={Boolean(value)}
    title={label}
    titleVariant="body"
    subtitle={hint}
    leading={
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={Check} color="onBrand" size={18} />}
      </View>
    }
    trailing={null}
    onPress={() => onChange(!value)}
  />
);

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 8,
  },
  checked: {borderColor: colors.blue, backgroundColor: colors.blue},
});
