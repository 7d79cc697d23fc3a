import {StyleSheet} from 'react-native';

import {AppText} from '../../shared/ui/AppText';
import {Tappable} from '../../shared/ui/Tappable';
import {UNKNOWN_COUNT} from './Tile';

type PanelCountProps = {label: string; count: number | undefined; onPress: () => void};

/** A live count on the home's gradient panel. It opens the list behind it. */
export const PanelCount = ({label, count, onPress}: PanelCountProps) => (
  <Tappable onPress={onPress} style={styles.count}>
    <AppText variant="figure" color="onBrand" isCentered>
      {count ?? UNKNOWN_COUNT}
    </AppText>
    <AppText color="onBrand" isCentered>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({count: {flexGrow: 1, minWidth: 72, maxWidth: '100%'}});
