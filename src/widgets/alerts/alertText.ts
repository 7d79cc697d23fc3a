import type {LucideIcon} from 'lucide-react-native';

import type {ResidentTab} from '../../features/navigation/residentRoutes';
import type {Tone} from '../../shared/theme/colors';

export type AlertText = {
  /** Short enough for a badge. */
  title: string;
  details: string;
  tone: Tone;
  icon: LucideIcon;
  /** The tab of the resident's record that shows the cause. */
  tab: ResidentTab;
};
