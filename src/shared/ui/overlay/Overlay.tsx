import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {useDirection} from '../../hooks/useLanguage';
import {useServices} from '../../ports/services';

type OverlayProps = {label: string; onClose: () => void; children: ReactNode};

/** A system modal, open while mounted. It takes and returns focus and handles the back button. */
export const Overlay = ({label, onClose, children}: OverlayProps) => {
  const {DirectionView} = useServices().layoutDirection;
  const direction = useDirection();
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
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.fill}
          onAccessibilityEscape={onClose}
        >
          <DirectionView direction={direction}>{children}</DirectionView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
