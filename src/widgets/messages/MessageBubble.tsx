import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useMember} from '../../features/session/useSession';
import {colors, tints} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {Column} from '../../shared/ui/Layout';
import {UserText} from '../../shared/ui/UserText';

type MessageBubbleProps = {isOwn: boolean; children: ReactNode};

export const MessageBubble = ({isOwn, children}: MessageBubbleProps) => (
  <Column gap="tiny" style={[styles.bubble, isOwn ? styles.own : styles.received]}>
    {children}
  </Column>
);

type MessageTextProps = {text: string};

export const MessageText = ({text}: MessageTextProps) => (
  <UserText variant={useMember().role === 'family' ? 'large' : 'body'}>{text}</UserText>
);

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
});
