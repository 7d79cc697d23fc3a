import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {DoseEvent} from '../../../domain/doses/dose';
import {getDisplayState} from '../../../domain/doses/doseTiming';
import {findEntryConflict} from '../../../domain/doses/entryChecks';
import {useNow} from '../../shared/hooks/useNow';
import {Badge} from '../../shared/ui/Badge';
import {Row} from '../../shared/ui/Layout';
import {DoseStateBadge} from './DoseStateBadge';

type DoseMarksProps = {dose: DoseEvent};

/** What the nurse must notice about a dose, besides its state. */
export const DoseMarks = ({dose}: DoseMarksProps) => {
  const {t} = useTranslation('doses');
  const isLate = getDisplayState(dose, useNow()) === 'late';
  const isUnrecorded = dose.recordedAt === null;

  return (
    <Row gap="tiny" isWrapping>
      {isLate && <DoseStateBadge state="late" />}
      {isUnrecorded && dose.warnings.length > 0 && (
        <Badge label={t('marks.warning')} tone="red" icon={TriangleAlert} />
      )}
      {isUnrecorded && dose.orderChange && (
        <Badge label={t(`marks.${dose.orderChange}`)} tone="violet" icon={PencilLine} />
      )}
      {findEntryConflict(dose) && (
        <Badge label={t('marks.conflict')} tone="red" icon={TriangleAlert} />
      )}
    </Row>
  );
};
