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
  const {t} = useTranslation(['stock', 'doses']);
  const {joinParts} = useFormat();
  const member = useMember();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();
  const hasWitnessRight = useHasRight('witnessStock');
  const signatures = useOutboxRecords(
    ({entry}) => entry.kind === 'witness' && entry.stockEntryId === stockEntry.id,
  );
  const witnessName =
    stockEntry.witnessName ?? signatures.find(({status}) => status === 'sent')?.memberName;

  if (witnessName) {
    return <Badge label={t('witness.by', {name: witnessName})} tone="green" icon={Check} />;
  }
  // A colleague's pending signature does not count: it is sent only if they sign in here again.
  if (signatures.some(({status, memberId}) => status === 'pending' && memberId === member.id)) {
    const label = joinParts(t('witness.by', {name: member.displayName}), t('doses:marks.pending'));
    return <Badge label={label} tone="amber" />;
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
