import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import type {PickedFile} from '../../features/media/useFileUpload';
import {colors} from '../../shared/theme/colors';
import {radii} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {IconDisc} from '../../shared/ui/Icon';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {ProgressBar} from '../../shared/ui/ProgressBar';

const UNIT_FACTOR = 1024;

type PickedFileCardProps = {file: PickedFile; progress: number | null; onReplace: () => void};

export const PickedFileCard = ({file, progress, onReplace}: PickedFileCardProps) => {
  const {t} = useTranslation('media');
  const isImage = 'uri' in file;
  const isSending = progress !== null;
  const kilobytes = Math.ceil(file.bytes.length / UNIT_FACTOR);
  const sizeText =
    kilobytes < UNIT_FACTOR
      ? t('file.kilobytes', {size: kilobytes})
      : t('file.megabytes', {size: Math.round(kilobytes / UNIT_FACTOR)});

  return (
    <Column gap="tiny">
      {isImage && (
        <Image aria-hidden source={{uri: file.uri}} resizeMode="contain" style={styles.preview} />
      )}
      <ListRow
        title={isImage ? t('file.photo') : file.name}
        subtitle={isSending ? t('file.sending') : sizeText}
        leading={<IconDisc icon={isImage ? ImageIcon : FileText} tone="violet" />}
        trailing={
          <Button
            label={t('file.replace')}
            variant="secondary"
            disabled={isSending}
            onPress={onReplace}
          />
        }
      />
      {isSending && <ProgressBar label={t('file.sending')} value={progress} total={1} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  preview: {height: 220, borderRadius: radii.tile, backgroundColor: colors.field},
});
