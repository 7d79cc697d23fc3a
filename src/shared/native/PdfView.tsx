import {noop} from 'es-toolkit';
import {useEffect, useMemo} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import {v4 as createUuid} from 'uuid';

import type {PdfViewProps} from '../ports/pdfView';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {getCachePath, TEMPORARY_DIRECTORY_NAME} from './temporaryFiles';

const FIT_WIDTH = 0;

const renderActivityIndicator = () => <ActivityIndicator size="large" color={colors.violet} />;

export const PdfView = ({url, accessibilityLabel, onError}: PdfViewProps) => {
  // Without cacheFileName the library hashes the whole URL and never deletes its copy.
  const source = useMemo(
    () => ({uri: url, cacheFileName: `${TEMPORARY_DIRECTORY_NAME}/${createUuid()}.pdf`}),
    [url],
  );

  useEffect(
    () => () => {
      BlobUtil.fs.unlink(getCachePath(source.cacheFileName)).catch(noop);
    },
    [source],
  );

  return (
    <View style={styles.view} accessibilityLabel={accessibilityLabel}>
      <Pdf
        source={source}
        style={styles.view}
        // The library's default accepts any TLS certificate.
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        spacing={spacing.small}
        renderActivityIndicator={renderActivityIndicator}
        onError={onError}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  view: {flex: 1, backgroundColor: colors.track},
});
