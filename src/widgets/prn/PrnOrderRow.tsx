import {upperFirst} from 'es-toolkit';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import {isDoseDay} from '../../../domain/prescriptions/regimen';
import {useFormat} from '../../features/localisation/useFormat';
import {usePrnUsage} from '../../features/medication/usePrnUsage';
import {useToday} from '../../features/session/useSession';
import {Badge} from '../../shared/ui/Badge';
import {ListRow} from '../../shared/ui/ListRow';
import {useDoseText} from '../medication/useDoseText';
import {usePrnText} from './usePrnText';

type PrnOrderRowProps = {order: Prescription; onOpen: () => void};

/** Renders nothing on a day when the order is not in force. */
export const PrnOrderRow = ({order, onOpen}: PrnOrderRowProps) => {
  const {t} = useTranslation('doses');
  const {joinParts} = useFormat();
  const {formatName} = useDoseText();
  const {formatUsage, formatNextAllowed} = usePrnText();
  const today = useToday();
  const {status} = usePrnUsage(order);

  if (!isDoseDay(order, today)) {
    return null;
  }
  return (
    <ListRow
      title={formatName(order)}
      subtitle={joinParts(order.indication)}
      detail={upperFirst(formatUsage(status))}
      minTextWidth={200}
      trailing={
        status?.block ? (
          <Badge
            label={formatNextAllowed(status.block.nextAllowedAt)}
            tone="amber"
            icon={ClockAlert}
          />
        ) : (
          <Badge label={t('prn.title')} tone="blue" />
        )
      }
      onPress={onOpen}
    />
  );
};
