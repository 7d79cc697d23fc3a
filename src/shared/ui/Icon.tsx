import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {useDirection} from '../hooks/useLanguage';
import {type ColorName, colors, tints, type Tone} from '../theme/colors';
import {radii} from '../theme/metrics';

type IconProps = {icon: LucideIcon; color?: ColorName; size?: number};

export const Icon = ({icon: Glyph, color = 'ink', size = 22}: IconProps) => (
  <View aria-hidden>
    <Glyph color={colors[color]} size={size} />
  </View>
);

/** An arrow or chevron, which points the other way in a right-to-left layout. */
export const DirectionalIcon = (props: IconProps) => (
  <View style={useDirection() === 'rtl' && styles.mirrored}>
    <Icon {...props} />
  </View>
);

type IconDiscProps = {icon: LucideIcon; tone: Tone; size?: number};

export const IconDisc = ({icon, tone, size = 40}: IconDiscProps) => (
  <View style={[styles.disc, {width: size, height: size, backgroundColor: tints[tone]}]}>
    <Icon icon={icon} color={tone} size={size * 0.52} />
  </View>
);

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
  disc: {borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'},
});
