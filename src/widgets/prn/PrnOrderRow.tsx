import {upperFirst} from 'es-toolkit';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import {isDoseDay} from '../../../domain/prescriptions/regimen';
import {getPrnStatus, selectCountedEntries} from '../../../domain/prn/prnLimits';
import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {usePrnEntriesWithQueue} from '../../features/medication/queuedPrnEntries';
import {useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {Badge} from '../../shared/ui/Badge';
import {ListRow} from '../../shared/ui/ListRow';
import {useDoseText} from '../medication/useDoseText';
import {PrnSheet} from './PrnSheet';
import {usePrnText} from './usePrnText';

type PrnOrderRowProps = {resident: Resident; order: Prescription};

/** Renders nothing on a day when the order is not in force. */
export const PrnOrderRow = ({resident, order}: PrnOrderRowProps) => {
  const {t} = useTranslation('doses');
  const {joinParts} = useFormat();
  const {formatName} = useDoseText();
  const {formatUsage, formatNextAllowed} = usePrnText();
  const now = useNow();
  const today = useToday();
  const recentEntries = usePrnEntriesWithQueue().data;
  const entries = recentEntries && selectCountedEntries(order, recentEntries);
  const status = entries && getPrnStatus(order, entries, now);
  const [isOpen, setIsOpen] = useState(false);

  if (!isDoseDay(order, today)) {
    return null;
  }
  return (
    <>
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
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PrnSheet
          resident={resident}
          order={order}
          entries={entries ?? []}
          status={status}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
