import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useMember} from '../../features/session/useSession';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';

export const EmergencyNote = () => {
  const {t} = useTranslation('messages');
  const isFamily = useMember().role === 'family';
  return (
    <Row gap="small" style={styles.note}>
      <Icon icon={Phone} color="muted" size={16} />
      <AppText variant="caption">{t(isFamily ? 'emergency.family' : 'emergency.staff')}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({note: {paddingHorizontal: spacing.small}});
