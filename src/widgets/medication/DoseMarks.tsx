import BookLock from 'lucide-react-native/icons/book-lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {DoseEvent} from '../../../domain/doses/dose';
import {getDisplayState} from '../../../domain/doses/doseTiming';
import {findEntryConflict} from '../../../domain/doses/entryChecks';
import {useNow} from '../../shared/hooks/useNow';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Row} from '../../shared/ui/Layout';
import {DoseStateBadge} from './DoseStateBadge';

type DoseMarksProps = {
  dose: DoseEvent;
  /** False while a button takes the position of the row's state badge. */
  isStateShown: boolean;
};

/** What the nurse must notice about a dose, besides its state. */
export const DoseMarks = ({dose, isStateShown}: DoseMarksProps) => {
  const {t} = useTranslation(['doses', 'prescriptions']);
  const isLate = getDisplayState(dose, useNow()) === 'late';
  const isUnrecorded = dose.recordedAt === null;
  const hasWarning = isUnrecorded && dose.warnings.length > 0;

  return (
    <Row gap="tiny" isWrapping>
      {isLate && !isStateShown && <DoseStateBadge state="late" />}
      {hasWarning && <Badge label={t('marks.warning')} tone="red" icon={TriangleAlert} />}
      {isUnrecorded && dose.orderChange === 'stopped' && (
        <Badge label={t('marks.stopped')} tone="red" icon={TriangleAlert} />
      )}
      {isUnrecorded && dose.orderChange && dose.orderChange !== 'stopped' && (
        <Badge label={t(`marks.${dose.orderChange}`)} tone="violet" icon={PencilLine} />
      )}
      {findEntryConflict(dose) && (
        <Badge label={t('marks.conflict')} tone="red" icon={TriangleAlert} />
      )}
      {dose.unitsPerDose !== null && (
        <Badge label={t('marks.controlled')} tone="teal" icon={BookLock} />
      )}
      {hasWarning && dose.overrideReason ? (
        <AppText variant="caption" color="amber">
          {t('prescriptions:warnings.override', {reason: dose.overrideReason})}
        </AppText>
      ) : null}
    </Row>
  );
};
