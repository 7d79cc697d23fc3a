import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {useDirection} from '../../hooks/useLanguage';
import {useServices} from '../../ports/services';
import {LayerPortal, OverlayLayer, useIsInsideLayer} from './OverlayLayer';

type OverlayProps = {label: string; onClose: () => void; children: ReactNode};

/** A system modal, open while mounted. It takes and returns focus and handles the back button. */
export const Overlay = ({label, onClose, children}: OverlayProps) => {
  const {DirectionView} = useServices().layoutDirection;
  const direction = useDirection();
  const isNested = useIsInsideLayer();
  const layer = <OverlayLayer onClose={onClose}>{children}</OverlayLayer>;

  // If two nested modals unmount together, iOS dismisses only the inner one. The outer one then
  // blocks every touch, so a nested overlay shares its parent's modal.
  if (isNested && Platform.OS === 'ios') {
    return <LayerPortal>{layer}</LayerPortal>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <DirectionView direction={direction}>{layer}</DirectionView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
