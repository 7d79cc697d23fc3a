import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ResultFile} from '../../../domain/results/resultFile';
import {useStoredFile} from '../../features/media/useStoredFile';
import {useServices} from '../../shared/ports/services';
import {radii, spacing} from '../../shared/theme/metrics';
import {ErrorNotice} from '../../shared/ui/Notice';
import {Skeleton} from '../../shared/ui/Skeleton';
import {ZoomableImage} from '../media/ZoomableImage';

type ResultFileViewProps = {result: ResultFile};

const StoredPdf = ({result}: ResultFileViewProps) => {
  const {t} = useTranslation(['results', 'common']);
  const {PdfView} = useServices();
  const {url, hasFailed, handleError, retry} = useStoredFile(result.fileKey);

  if (hasFailed) {
    return (
      <ErrorNotice message={t('openFailed')} action={{label: t('common:retry'), onPress: retry}} />
    );
  }
  return url ? (
    <PdfView url={url} accessibilityLabel={result.title} onError={handleError} />
  ) : (
    <Skeleton />
  );
};

/** Shows a result's PDF or image inside the app. Fills its parent. */
export const ResultFileView = ({result}: ResultFileViewProps) => (
  <View style={styles.frame}>
    {result.mime === 'application/pdf' ? (
      <StoredPdf result={result} />
    ) : (
      <ZoomableImage fileKey={result.fileKey} label={result.title} />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {flex: 1, marginBottom: spacing.gutter, borderRadius: radii.tile, overflow: 'hidden'},
});
