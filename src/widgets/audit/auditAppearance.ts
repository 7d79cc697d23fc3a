import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import type {Tone} from '../../shared/theme/colors';

type Appearance = {icon: LucideIcon; tone: Tone};

const APPEARANCE_BY_COLLECTION: Record<string, Appearance> = {
  alerts: {icon: TriangleAlert, tone: 'amber'},
  announcements: {icon: Megaphone, tone: 'blue'},
  doseEvents: {icon: Pill, tone: 'blue'},
  invoices: {icon: ReceiptText, tone: 'teal'},
  members: {icon: UserPlus, tone: 'violet'},
  news2Scores: {icon: HeartPulse, tone: 'magenta'},
  notes: {icon: NotebookPen, tone: 'teal'},
  prescriptions: {icon: Stethoscope, tone: 'violet'},
  prnEntries: {icon: Pill, tone: 'blue'},
  residents: {icon: Users, tone: 'violet'},
  stockEntries: {icon: Pill, tone: 'amber'},
  vitalReadings: {icon: HeartPulse, tone: 'magenta'},
};

export const getAuditAppearance = (collection: string): Appearance =>
  APPEARANCE_BY_COLLECTION[collection] ?? {icon: FileText, tone: 'muted'};
