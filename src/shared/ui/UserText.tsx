import {Platform, StyleSheet, type TextProps, type TextStyle} from 'react-native';

import {isolateRanges} from '../../../domain/text/isolate';
import {getTextDirection} from '../../../domain/text/textDirection';
import {useDirection} from '../hooks/useLanguage';
import {type TextVariant} from '../theme/typography';
import {AppText} from './AppText';

/** The opposite of TEXT_ALIGN_START. */
const TEXT_ALIGN_END = Platform.select({web: 'end', default: 'right'}) as TextStyle['textAlign'];

type UserTextProps = Omit<TextProps, 'style'> & {variant?: TextVariant; children: string};

/** Text that a member wrote. It runs in the direction of its own language, whatever the reader's. */
export const UserText = ({children, ...textProps}: UserTextProps) => {
  const layoutDirection = useDirection();
  const direction = getTextDirection(children) ?? layoutDirection;
  return (
    <AppText
      selectable
      {...textProps}
      style={[styles[direction], direction !== layoutDirection && styles.againstLayout]}
    >
      {isolateRanges(children)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
  againstLayout: {textAlign: TEXT_ALIGN_END},
});
