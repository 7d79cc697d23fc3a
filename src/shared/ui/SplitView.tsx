import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';

type SplitViewProps = {list: ReactNode; detail: ReactNode};

/** The tablet layout: a list beside the selected item. */
export const SplitView = ({list, detail}: SplitViewProps) => (
  <View style={styles.split}>
    <View style={styles.list}>{list}</View>
    <View style={styles.detail}>{detail}</View>
  </View>
);

const styles = StyleSheet.create({
  split: {flex: 1, flexDirection: 'row'},
  list: {width: '32%', minWidth: 290, borderEndWidth: 1, borderColor: colors.track},
  detail: {flex: 1, backgroundColor: colors.page},
});
