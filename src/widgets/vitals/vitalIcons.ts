import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';

import type {VitalType} from '../../../domain/vitals/vitalTypes';

export const VITAL_ICONS: Record<VitalType, LucideIcon> = {
  bp: HeartPulse,
  pulse: Activity,
  temp: Thermometer,
  spo2: Bubbles,
  resp: Wind,
  glucose: Droplet,
  weight: Weight,
};
