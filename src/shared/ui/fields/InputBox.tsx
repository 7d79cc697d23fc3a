import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {useDirection} from '../../hooks/useLanguage';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {fieldStyles} from './FieldFrame';

export type InputBoxProps = Omit<TextInputProps, 'onChange'> & {
  inputRef?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A text input without a visible label. Give it an `aria-label`. */
export const InputBox = ({
  inputRef,
  isInvalid,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) => {
  const direction = useDirection();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur: TextInputProps['onBlur'] = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View
      style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.muted}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, styles[direction], inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.gutter,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.ink,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  // Unlike Text, TextInput does not mirror its alignment.
  ltr: {textAlign: 'left'},
  rtl: {textAlign: 'right'},
});
