import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Attachment} from '../../features/messages/draft';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {colors} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {Column, Row} from '../../shared/ui/Layout';
import {AttachmentPreview} from './AttachmentPreview';

type DraftAttachmentProps = {attachment: Attachment; onRemove: () => void};

export const DraftAttachment = ({attachment, onRemove}: DraftAttachmentProps) => {
  const {t} = useTranslation('messages');
  useAnnouncement(t('readyToSend'));
  return (
    <Column gap="small" style={styles.card}>
      <Row gap="small" isSpread>
        <AttachmentPreview attachment={attachment} photoStyle={styles.photo} />
        <IconButton
          label={t(`removeAttachment.${attachment.kind}`)}
          icon={Trash}
          color="red"
          onPress={onRemove}
        />
      </Row>
      <AppText role="status" variant="label" color="violet">
        {t('readyToSend')}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.violet,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  photo: {width: 96, height: 72, borderRadius: radii.tile},
});
