import {useWindowDimensions} from 'react-native';

import {TABLET_MIN_WIDTH} from '../theme/metrics';

export const useIsTablet = (): boolean => useWindowDimensions().width >= TABLET_MIN_WIDTH;
