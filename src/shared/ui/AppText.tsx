import {StyleSheet, Text, type TextProps} from 'react-native';

import {useDirection} from '../hooks/useLanguage';
import {type ColorName, colors} from '../theme/colors';
import {TEXT_ALIGN_START, type TextVariant, typography} from '../theme/typography';

type AppTextProps = TextProps & {variant?: TextVariant; color?: ColorName; isCentered?: boolean};

export const AppText = ({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps) => {
  const direction = useDirection();
  const colorName = color ?? (variant === 'caption' ? 'muted' : 'ink');
  return (
    <Text
      {...textProps}
      style={[
        variantStyles[variant],
        styles.text,
        styles[direction],
        isCentered && styles.centered,
        {color: colors[colorName]},
        style,
      ]}
    />
  );
};

const variantStyles = StyleSheet.create({...typography});

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%', textAlign: TEXT_ALIGN_START},
  centered: {textAlign: 'center'},
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
});
