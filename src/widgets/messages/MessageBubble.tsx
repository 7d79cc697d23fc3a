import type {ReactNode} from 'react';
import {Platform, StyleSheet, type TextStyle} from 'react-native';

import {getTextDirection} from '../../../domain/text/textDirection';
import {useMember} from '../../features/session/useSession';
import {useDirection} from '../../shared/hooks/useLanguage';
import {colors, tints} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Column} from '../../shared/ui/Layout';

/** The opposite of TEXT_ALIGN_START. */
const TEXT_ALIGN_END = Platform.select({web: 'end', default: 'right'}) as TextStyle['textAlign'];

type MessageBubbleProps = {isOwn: boolean; children: ReactNode};

export const MessageBubble = ({isOwn, children}: MessageBubbleProps) => (
  <Column gap="tiny" style={[styles.bubble, isOwn ? styles.own : styles.received]}>
    {children}
  </Column>
);

type MessageTextProps = {text: string};

/** Runs in the direction of its own language, whatever the reader's. */
export const MessageText = ({text}: MessageTextProps) => {
  const layoutDirection = useDirection();
  const direction = getTextDirection(text) ?? layoutDirection;
  return (
    <AppText
      selectable
      variant={useMember().role === 'family' ? 'large' : 'body'}
      style={[styles[direction], direction !== layoutDirection && styles.againstLayout]}
    >
      {text}
    </AppText>
  );
};

export const PHOTO_STYLE = {
  width: 240,
  maxWidth: '100%',
  aspectRatio: 4 / 3,
  borderRadius: radii.tile,
} as const;

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  own: {alignSelf: 'flex-end', borderBottomEndRadius: spacing.small, backgroundColor: tints.blue},
  received: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.small,
    backgroundColor: colors.card,
  },
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
  againstLayout: {textAlign: TEXT_ALIGN_END},
});
