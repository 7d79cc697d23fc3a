import {createContext, type ReactNode, useContext, useId, useLayoutEffect, useState} from 'react';
import {AccessibilityInfo, type HostInstance, StyleSheet, View} from 'react-native';

import {useRequiredContext} from '../../hooks/useRequiredContext';

const LayerContext = createContext<((portalContent: ReactNode) => void) | null>(null);

export const useIsInsideLayer = (): boolean => useContext(LayerContext) !== null;

type OverlayLayerProps = {onClose: () => void; children: ReactNode};

/** The content of one overlay. VoiceOver's escape gesture calls `onClose`. */
export const OverlayLayer = ({onClose, children}: OverlayLayerProps) => {
  const [portalContent, setPortalContent] = useState<ReactNode>(null);
  return (
    // View flattening ignores onAccessibilityEscape, and would remove the native view.
    <View collapsable={false} style={styles.fill} onAccessibilityEscape={onClose}>
      <LayerContext value={setPortalContent}>{children}</LayerContext>
      {portalContent}
    </View>
  );
};

const moveScreenReaderFocus = (view: HostInstance | null): void => {
  if (view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
};

type LayerPortalProps = {children: ReactNode};

/** Renders `children` over the enclosing OverlayLayer, with the contexts of that layer. */
export const LayerPortal = ({children}: LayerPortalProps) => {
  const setPortalContent = useRequiredContext(LayerContext, 'LayerContext');
  const portalId = useId();

  useLayoutEffect(() => {
    setPortalContent(
      <View
        key={portalId}
        ref={moveScreenReaderFocus}
        accessibilityViewIsModal
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>,
    );
    return () => setPortalContent(null);
  }, [children, portalId, setPortalContent]);

  return null;
};

const styles = StyleSheet.create({fill: {flex: 1}});
