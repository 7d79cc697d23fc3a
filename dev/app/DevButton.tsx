import {Pressable, StyleSheet, Text} from 'react-native';

import {colors} from '../../src/shared/theme/colors';

// Inline, so that the browser's text scaling leaves the dev bar alone.
const TEXT_STYLE = {color: colors.onBrand, fontSize: 12};

type DevButtonProps = {label: string; isActive?: boolean; onPress: () => void};

export const DevButton = ({label, isActive, onPress}: DevButtonProps) => (
  <Pressable role="button" onPress={onPress} style={[styles.button, isActive && styles.active]}>
    <Text allowFontScaling={false} style={TEXT_STYLE}>
      {label}
    </Text>
  </Pressable>
);

const styles = StyleSheet.create({
  button: {maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 6, borderRadius: 12},
  active: {backgroundColor: colors.violet},
});
