import {Platform, StyleSheet, type TextProps} from 'react-native';

import {getTextDirection} from '../../../domain/text/textDirection';
import {useDirection} from '../hooks/useLanguage';
import {TEXT_ALIGN_START, type TextVariant} from '../theme/typography';
import {AppText} from './AppText';

type UserTextProps = Omit<TextProps, 'style'> & {variant?: TextVariant; children: string};

/** Text that a member wrote. It runs in the direction of its own language, whatever the reader's. */
export const UserText = (props: UserTextProps) => {
  const layoutDirection = useDirection();
  const direction = getTextDirection(props.children) ?? layoutDirection;
  return (
    <AppText
      selectable
      {...props}
      style={[styles[direction], direction !== layoutDirection && styles.againstLayout]}
    />
  );
};

const styles = StyleSheet.create({
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
  // Phones align by the layout's direction, where `right` means its end. CSS aligns by the text's.
  againstLayout: {textAlign: Platform.select({web: TEXT_ALIGN_START, default: 'right'})},
});
