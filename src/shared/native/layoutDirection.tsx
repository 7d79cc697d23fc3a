import {I18nManager, StyleSheet, View} from 'react-native';

import type {DirectionViewProps, LayoutDirection} from '../ports/layoutDirection';

const DirectionView = ({direction, children}: DirectionViewProps) => (
  <View style={[styles.fill, {direction}]}>{children}</View>
);

export const layoutDirection: LayoutDirection = {
  // I18nManager takes effect at the next start. DirectionView mirrors the layout until then.
  applyDirection: direction => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  DirectionView,
};

const styles = StyleSheet.create({fill: {flex: 1}});
