import {upperFirst} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {findCorrectionRefusal} from '../../../domain/doses/corrections';
import {formatMedicineName} from '../../../domain/prescriptions/prescription';
import type {PrnEntry} from '../../../domain/prn/prnEntry';
import {useFormat} from '../../features/localisation/useFormat';
import {usePrnFollowUp} from '../../features/medication/usePrnFollowUp';
import {useHasRight, useMember} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {Badge} from '../../shared/ui/Badge';
import {Button} from '../../shared/ui/Button';
import {ListRow} from '../../shared/ui/ListRow';
import {CorrectionDialog} from '../medication/CorrectionDialog';

type PrnEntryRowProps = {entry: PrnEntry; isOfOtherOrder: boolean};

export const PrnEntryRow = ({entry, isOfOtherOrder}: PrnEntryRowProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime, joinParts} = useFormat();
  const queueFollowUp = usePrnFollowUp(entry);
  const canRecord = useHasRight('recordDoses');
  const canCorrect = !findCorrectionRefusal(entry, useMember(), useNow()) && canRecord;
  const [isConfirming, setIsConfirming] = useState(false);
  const mistakeLabel = t('outcomes.due');

  return (
    <>
      <ListRow
        title={upperFirst(formatDayTime(entry.at))}
        subtitle={joinParts(
          isOfOtherOrder && formatMedicineName(entry),
          entry.reason,
          entry.overrideReason,
          entry.memberName,
          entry.firstRecordedByName &&
            t('history.firstRecordedBy', {name: entry.firstRecordedByName}),
          entry.effect && t(`prn.effects.${entry.effect}`),
          !entry.receivedAt && t('marks.pending'),
        )}
        trailing={
          entry.retractedAt ? (
            <Badge label={mistakeLabel} tone="muted" />
          ) : (
            canCorrect && (
              <Button
                label={t('correction.start')}
                variant="secondary"
                onPress={() => setIsConfirming(true)}
              />
            )
          )
        }
      />
      {isConfirming && !entry.retractedAt && (
        <CorrectionDialog
          newOutcome={mistakeLabel}
          onConfirm={() => queueFollowUp({kind: 'prnRetraction'}, mistakeLabel)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
