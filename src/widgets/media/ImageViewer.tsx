import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDirection} from '../../shared/hooks/useLanguage';
import {colors} from '../../shared/theme/colors';
import {contentWidths, spacing} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/Button';
import {Row} from '../../shared/ui/Layout';
import {Overlay} from '../../shared/ui/overlay/Overlay';
import {ToastHost} from '../../shared/ui/overlay/Toast';
import type {SwipeDirection} from './useZoomGesture';
import {ZoomableImage} from './ZoomableImage';

type ImageViewerProps = {
  fileKey: string;
  /** Describes the image to screen readers. */
  label: string;
  onClose: () => void;
  onPrevious?: () => void;
  onNext?: () => void;
  /** A caption and actions, shown below the image on the dark ground. */
  children?: ReactNode;
};

/** A stored image at full screen, open while mounted. It covers the app's toasts, so it has its own. */
export const ImageViewer = ({
  fileKey,
  label,
  onClose,
  onPrevious,
  onNext,
  children,
}: ImageViewerProps) => {
  const {t} = useTranslation(['media', 'common']);
  const insets = useSafeAreaInsets();
  const forwardSwipe: SwipeDirection = useDirection() === 'rtl' ? 'right' : 'left';

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <Overlay label={label} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <ToastHost>
        <View style={[styles.viewer, safeArea]}>
          <Row isSpread style={styles.toolbar}>
            <IconButton label={t('common:close')} icon={X} color="onBrand" onPress={onClose} />
            {(onPrevious || onNext) && (
              <Row>
                <IconButton
                  label={t('viewer.previous')}
                  icon={ChevronLeft}
                  color="onBrand"
                  isDirectional
                  disabled={!onPrevious}
                  onPress={onPrevious}
                />
                <IconButton
                  label={t('viewer.next')}
                  icon={ChevronRight}
                  color="onBrand"
                  isDirectional
                  disabled={!onNext}
                  onPress={onNext}
                />
              </Row>
            )}
          </Row>
          <ZoomableImage
            key={fileKey}
            fileKey={fileKey}
            label={label}
            onSwipe={direction => (direction === forwardSwipe ? onNext?.() : onPrevious?.())}
          />
          {children && (
            <ScrollView style={styles.footer} contentContainerStyle={styles.footerContent}>
              {children}
            </ScrollView>
          )}
        </View>
      </ToastHost>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: colors.ink},
  toolbar: {padding: spacing.small},
  footer: {flexGrow: 0, maxHeight: '50%'},
  footerContent: {
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    gap: spacing.gutter,
    padding: spacing.card,
  },
});
