import {StyleSheet, View} from 'react-native';

import type {DirectionViewProps, LayoutDirection} from '../../../src/shared/ports/layoutDirection';

// `dir` is a prop of react-native-web's View that React Native's types do not list.
const DirectionView = ({direction, children}: DirectionViewProps) => (
  <View {...{dir: direction}} style={styles.fill}>
    {children}
  </View>
);

export const layoutDirection: LayoutDirection = {
  applyDirection: (direction, language) => {
    document.documentElement.dir = direction;
    document.documentElement.lang = language;
  },
  DirectionView,
};

const styles = StyleSheet.create({fill: {flex: 1}});
