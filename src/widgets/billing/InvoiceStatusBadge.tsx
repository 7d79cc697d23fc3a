import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {
  getInvoiceDisplayStatus,
  type Invoice,
  type InvoiceDisplayStatus,
} from '../../../domain/billing/invoice';
import {useMember, useToday} from '../../features/session/useSession';
import type {Tone} from '../../shared/theme/colors';
import {Badge} from '../../shared/ui/Badge';

type Appearance = {tone: Tone; icon: LucideIcon};

const APPEARANCE_BY_STATUS: Record<InvoiceDisplayStatus, Appearance> = {
  draft: {tone: 'amber', icon: Pencil},
  issued: {tone: 'blue', icon: Clock},
  overdue: {tone: 'red', icon: ClockAlert},
  paid: {tone: 'green', icon: Check},
  void: {tone: 'muted', icon: Ban},
};

/** A status that a newer server introduces gets a neutral look. */
export const getStatusAppearance = (status: InvoiceDisplayStatus): Appearance =>
  APPEARANCE_BY_STATUS[status] ?? {tone: 'muted', icon: Info};

type InvoiceStatusBadgeProps = {invoice: Invoice};

export const InvoiceStatusBadge = ({invoice}: InvoiceStatusBadgeProps) => {
  const {t} = useTranslation('billing');
  const status = getInvoiceDisplayStatus(invoice, useToday());
  const isToPay = useMember().role === 'family' && status === 'issued';
  return (
    <Badge label={t(isToPay ? 'toPay' : `statuses.${status}`)} {...getStatusAppearance(status)} />
  );
};
