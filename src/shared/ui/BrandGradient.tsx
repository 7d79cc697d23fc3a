import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {colors} from '../theme/colors';

type BrandGradientProps = {isDiagonal?: boolean};

/** Fills its parent with the violet–blue–violet gradient. */
export const BrandGradient = ({isDiagonal}: BrandGradientProps) => {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={isDiagonal ? '1.3' : '1'}
            y2={isDiagonal ? '1.3' : '0'}
          >
            <Stop offset="0" stopColor={colors.violet} />
            <Stop offset="0.5" stopColor={colors.blue} />
            <Stop offset="1" stopColor={colors.violet} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
