import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {useStoredFile} from '../../features/media/useStoredFile';
import {colors} from '../../shared/theme/colors';
import {spacing} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/Button';
import {ErrorNotice} from '../../shared/ui/Notice';
import {type SwipeDirection, useZoomGesture} from './useZoomGesture';

type ZoomableImageProps = {
  fileKey: string;
  label: string;
  onSwipe?: (direction: SwipeDirection) => void;
};

/** A whole stored image on a dark ground. Fills its parent. */
export const ZoomableImage = ({fileKey, label, onSwipe}: ZoomableImageProps) => {
  const {t} = useTranslation(['media', 'common']);
  const {url, hasFailed, handleError, retry} = useStoredFile(fileKey);
  const {gesture, transform, isZoomed, toggleZoom, handleLayout} = useZoomGesture(onSwipe);
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);

  if (hasFailed) {
    return (
      <View style={[styles.frame, styles.failure]}>
        <ErrorNotice
          message={t('viewer.failed')}
          action={{label: t('common:retry'), onPress: retry}}
        />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {!isLoaded && (
        <ActivityIndicator size="large" color={colors.onBrand} aria-label={t('common:loading')} />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} onLayout={handleLayout}>
          {url ? (
            <Animated.Image
              accessible
              aria-label={label}
              source={{uri: url}}
              resizeMode="contain"
              style={[styles.image, {transform}]}
              onLoad={handleLoad}
              onError={handleError}
            />
          ) : null}
        </View>
      </GestureDetector>
      <IconButton
        label={isZoomed ? t('viewer.zoomOut') : t('viewer.zoomIn')}
        icon={isZoomed ? ZoomOut : ZoomIn}
        color="onBrand"
        style={styles.zoomButton}
        onPress={toggleZoom}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.ink},
  failure: {padding: spacing.card},
  image: {flex: 1},
  zoomButton: {
    position: 'absolute',
    bottom: spacing.small,
    end: spacing.small,
    backgroundColor: colors.scrim,
  },
});
