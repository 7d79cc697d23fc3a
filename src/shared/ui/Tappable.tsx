import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {TOUCH_TARGET_SIZE} from '../theme/metrics';

export type TappableProps = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: a button role, a full touch target and press feedback. */
export const Tappable = ({style, ...pressableProps}: TappableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [
      styles.target,
      style,
      (pressed || pressableProps.disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  dimmed: {opacity: 0.6},
});
