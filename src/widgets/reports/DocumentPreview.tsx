import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useServices} from '../../shared/ports/services';
import {radii, spacing} from '../../shared/theme/metrics';
import {ActionButton} from '../../shared/ui/ActionButton';
import {Row} from '../../shared/ui/Layout';
import {ErrorNotice} from '../../shared/ui/Notice';

const mimeType = 'application/pdf';

type DocumentPreviewProps = {title: string; fileName: string; base64: string; isLandscape: boolean};

export const DocumentPreview = ({title, fileName, base64, isLandscape}: DocumentPreviewProps) => {
  const {t} = useTranslation(['reports', 'common']);
  const {PdfView, printer, fileSharer} = useServices();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const file = {fileName, mimeType, base64};
  useAnnouncement(t('ready'));

  return (
    <>
      <View style={styles.preview}>
        {hasPreviewFailed ? (
          <ErrorNotice
            message={t('previewFailed')}
            action={{label: t('common:retry'), onPress: () => setHasPreviewFailed(false)}}
          />
        ) : (
          <PdfView
            url={`data:${mimeType};base64,${base64}`}
            accessibilityLabel={title}
            onError={() => setHasPreviewFailed(true)}
          />
        )}
      </View>
      <Row isWrapping style={styles.actions}>
        <ActionButton
          label={t('share')}
          variant="secondary"
          icon={Share2}
          style={styles.action}
          action={() => fileSharer.shareFile(file)}
        />
        <ActionButton
          label={t('print')}
          icon={Printer}
          style={styles.action}
          action={() => printer.printPdf(file, {isLandscape})}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  preview: {flex: 1, overflow: 'hidden', borderRadius: radii.tile},
  actions: {paddingBottom: spacing.gutter},
  action: {flexGrow: 1},
});
