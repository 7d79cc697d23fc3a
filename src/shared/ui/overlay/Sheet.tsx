import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {contentWidths, radii, spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Column, Row} from '../Layout';
import {DiscardDialog, type InputStatus} from './DiscardDialog';
import {Overlay} from './Overlay';
import {SheetGuardContext} from './useSheetGuard';

const TALL_SNAP_POINTS = ['90%'];
const ANIMATION = {duration: 200};

// The library's own handle and background carry untranslated screen-reader labels.
const SheetHandle = () => <View style={styles.handle} />;

const SheetBackground = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);

type SheetProps = {
  title: string;
  /** Keeps one height while the content changes, as in a searchable list. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet, open while mounted. It asks before it closes on a form that is not saved. */
export const Sheet = ({title, isTall, onClose, children}: SheetProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [inputStatus, setInputStatus] = useState<InputStatus>('clean');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  const requestClose = () => (inputStatus === 'clean' ? onClose() : setIsConfirmingClose(true));
  // The number pad of iOS has no key that hides it.
  const handleScrimPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : requestClose());

  return (
    <Overlay label={title} onClose={requestClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleScrimPress}
      />
      <View style={styles.frame}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          enablePanDownToClose={inputStatus === 'clean'}
          enableContentPanningGesture={false}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          animationConfigs={ANIMATION}
          topInset={insets.top + spacing.large}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column style={[styles.content, {paddingBottom: insets.bottom + spacing.large}]}>
              <Row isSpread>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton label={t('close')} icon={X} color="muted" onPress={requestClose} />
              </Row>
              <SheetGuardContext value={setInputStatus}>{children}</SheetGuardContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {isConfirmingClose && (
        <DiscardDialog
          status={inputStatus}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopStartRadius: radii.field,
    borderTopEndRadius: radii.field,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    margin: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: {paddingHorizontal: spacing.card},
});
