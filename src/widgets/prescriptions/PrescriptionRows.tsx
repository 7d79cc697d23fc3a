import BookLock from 'lucide-react-native/icons/book-lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {hasCourseEnded, type Prescription} from '../../../domain/prescriptions/prescription';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useFacility} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {Badge} from '../../shared/ui/Badge';
import {RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {useDoseText} from '../medication/useDoseText';
import {useOrderText} from './useOrderText';

type PrescriptionRowsProps = {prescriptions: Prescription[]};

export const PrescriptionRows = ({prescriptions}: PrescriptionRowsProps) => {
  const {t} = useTranslation(['prescriptions', 'doses']);
  const {formatDayTime, joinParts} = useFormat();
  const {formatName} = useDoseText();
  const {formatRegimen} = useOrderText();
  const {timezone} = useFacility();
  const navigation = useAppNavigation();
  const now = useNow();

  const renderBadge = (prescription: Prescription) => {
    if (prescription.stoppedAt) {
      return <Badge label={formatDayTime(prescription.stoppedAt)} tone="muted" />;
    }
    if (hasCourseEnded(prescription, now, timezone)) {
      return <Badge label={t('ended')} tone="muted" />;
    }
    if (prescription.warnings.length > 0) {
      return <Badge label={t('doses:marks.warning')} tone="red" icon={TriangleAlert} />;
    }
    return prescription.unitsPerDose === null ? undefined : (
      <Badge label={t('doses:marks.controlled')} tone="teal" icon={BookLock} />
    );
  };

  return (
    <RowsCard>
      {prescriptions.map(prescription => (
        <ListRow
          key={prescription.id}
          title={formatName(prescription)}
          subtitle={joinParts(prescription.dose, formatRegimen(prescription))}
          trailing={renderBadge(prescription)}
          onPress={() => navigation.navigate('Prescription', {prescriptionId: prescription.id})}
        />
      ))}
    </RowsCard>
  );
};
