import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {findCorrectionRefusal} from '../../../domain/doses/corrections';
import type {DoseEntry, DoseEvent} from '../../../domain/doses/dose';
import {listEffectiveEntries} from '../../../domain/doses/doseState';
import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {AppText} from '../../shared/ui/AppText';
import {Column} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {OrderWarningNotices} from '../prescriptions/OrderWarningNotices';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {DoseEntryForm} from './DoseEntryForm';
import {DoseHistory} from './DoseHistory';
import {LastGivenText} from './LastGivenText';
import {useDoseText} from './useDoseText';

type DoseSheetProps = {
  resident: Resident;
  dose: DoseEvent;
  canRecord: boolean;
  onClose: () => void;
};

export const DoseSheet = ({resident, dose, canRecord, onClose}: DoseSheetProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime, joinParts} = useFormat();
  const {formatName, formatDirections} = useDoseText();
  const member = useMember();
  const now = useNow();
  const [correctedEntry, setCorrectedEntry] = useState<DoseEntry>();

  const memberEntries = listEffectiveEntries(dose.entries).filter(entry => entry.memberId !== null);
  const correctableEntries =
    canRecord && !correctedEntry
      ? memberEntries.filter(entry => !findCorrectionRefusal(entry, member, now))
      : [];
  const isFormShown = canRecord && (memberEntries.length === 0 || correctedEntry !== undefined);

  return (
    <Sheet title={formatName(dose)} onClose={onClose}>
      <Column gap="none">
        <AppText color="muted">
          {joinParts(formatDirections(dose), t('dueAt', {time: formatDayTime(dose.scheduledAt)}))}
        </AppText>
        <LastGivenText prescriptionId={dose.prescriptionId} />
      </Column>
      <ResidentIdentity resident={resident} />
      <OrderWarningNotices warnings={dose.warnings} overrideReason={dose.overrideReason} />
      {dose.orderChange === 'superseded' && <Notice tone="amber" message={t('supersededNotice')} />}
      {dose.orderChange === 'stopped' && <Notice tone="red" message={t('stoppedNotice')} />}
      <DoseHistory
        entries={dose.entries}
        correctableEntries={correctableEntries}
        onCorrect={setCorrectedEntry}
      />
      {isFormShown && (
        <DoseEntryForm dose={dose} correctedEntry={correctedEntry} onRecorded={onClose} />
      )}
    </Sheet>
  );
};
