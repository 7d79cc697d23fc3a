import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';

import {canWitness, type StockEntry} from '../../../domain/stock/stock';
import {useFormat} from '../../features/localisation/useFormat';
import {useEntryStamp, useOutbox, useOutboxRecords} from '../../features/outbox/useOutbox';
import {useHasRight, useMember} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {Badge} from '../../shared/ui/Badge';

type WitnessControlProps = {stockEntry: StockEntry};

/** Shows who witnessed a register line, or lets an entitled colleague do so. */
export const WitnessControl = ({stockEntry}: WitnessControlProps) => {
  const {t} = useTranslation('stock');
  const {joinParts} = useFormat();
  const member = useMember();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();
  const hasWitnessRight = useHasRight('witnessStock');
  const [queued] = useOutboxRecords(
    ({entry, status}) =>
      entry.kind === 'witness' && entry.stockEntryId === stockEntry.id && status !== 'rejected',
  );
  const witnessName = stockEntry.witnessName ?? queued?.memberName;

  if (witnessName) {
    return <Badge label={t('witness.by', {name: witnessName})} tone="green" icon={Check} />;
  }
  if (!hasWitnessRight || !canWitness(stockEntry, member.id)) {
    return <Badge label={t('witness.waiting')} tone="amber" />;
  }

  const description = joinParts(
    stockEntry.medicineName,
    t(`lines.${stockEntry.movement}`, {quantity: stockEntry.quantity}),
  );
  const queueSignature = () =>
    outbox.enqueue([
      {
        residentId: stockEntry.residentId,
        label: joinParts(t('witness.label'), description),
        entry: {...createStamp(), kind: 'witness', stockEntryId: stockEntry.id},
      },
    ]);

  return (
    <ActionButton
      label={t('witness.label')}
      variant="secondary"
      confirmation={{
        title: description,
        message: t('witness.message', {
          name: stockEntry.memberName,
          resident: stockEntry.residentName,
        }),
      }}
      action={queueSignature}
    />
  );
};
