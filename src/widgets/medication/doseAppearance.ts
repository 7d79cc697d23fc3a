import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';

import type {DisplayState} from '../../../domain/doses/doseTiming';
import type {Tone} from '../../shared/theme/colors';

type Appearance = {tone: Tone; icon: LucideIcon};

const APPEARANCE_BY_STATE: Record<DisplayState, Appearance> = {
  due: {tone: 'blue', icon: Clock},
  late: {tone: 'amber', icon: ClockAlert},
  given: {tone: 'green', icon: Check},
  refused: {tone: 'magenta', icon: Hand},
  held: {tone: 'muted', icon: Pause},
  missed: {tone: 'red', icon: X},
};

/** A state that a newer server introduces gets a neutral look. */
export const getDoseAppearance = (state: DisplayState): Appearance =>
  APPEARANCE_BY_STATE[state] ?? {tone: 'muted', icon: Info};
