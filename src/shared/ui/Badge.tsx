import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';

import {tints, type Tone} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

type BadgeProps = {label: string; tone: Tone; icon?: LucideIcon};

export const Badge = ({label, tone, icon}: BadgeProps) => (
  <Row gap="tiny" style={[styles.badge, {backgroundColor: tints[tone]}]}>
    {icon && <Icon icon={icon} color={tone} size={16} />}
    <AppText variant="label" color={tone}>
      {label}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 5,
    borderRadius: radii.field,
  },
});
