import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {tints, type Tone} from '../theme/colors';
import {radii} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Tappable} from './Tappable';

type NoticeProps = {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
};

export const Notice = ({message, tone = 'blue', icon, action}: NoticeProps) => {
  const isWarning = tone === 'red' || tone === 'amber';
  return (
    <Row gap="small" isWrapping style={[styles.notice, {backgroundColor: tints[tone]}]}>
      <Row gap="small" style={styles.message}>
        <Icon icon={icon ?? (isWarning ? TriangleAlert : Info)} color={tone} size={20} />
        <AppText variant="strong" color={tone}>
          {message}
        </AppText>
      </Row>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
};

/** A failure that screen readers announce as it appears. */
export const ErrorNotice = ({message, action}: Pick<NoticeProps, 'message' | 'action'>) => {
  useAnnouncement(message);
  return (
    <View role="alert">
      <Notice tone="red" message={message} action={action} />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {rowGap: 0, paddingHorizontal: 14, borderRadius: radii.field},
  message: {flexGrow: 1, flexShrink: 1, flexBasis: 230, paddingVertical: 10},
  action: {maxWidth: '100%'},
  actionLabel: {textDecorationLine: 'underline'},
});
