import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {buildMeasurement, findMeasurementProblem} from '../../../domain/vitals/measurement';
import {calculateNews2} from '../../../domain/vitals/news2';
import {
  parseAssessment,
  parseMeasurements,
  type VitalsFormValues,
} from '../../../domain/vitals/vitalsForm';
import {useFormat} from '../../features/localisation/useFormat';
import {useVitalText} from '../../features/vitals/useVitalText';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {OfflineAlertNotice} from '../residents/OfflineAlertNotice';
import {News2Breakdown} from './News2Breakdown';
import {useNews2Text} from './useNews2Text';

type VitalsPreviewProps = {resident: Resident; values: VitalsFormValues};

/** Shows the flags and the score before saving, which catches slips and also works offline. */
export const VitalsPreview = ({resident, values}: VitalsPreviewProps) => {
  const {t} = useTranslation('vitals');
  const {joinParts} = useFormat();
  const {formatReading} = useVitalText();
  const {formatTotal} = useNews2Text();
  const readings = parseMeasurements(values)
    .filter(input => findMeasurementProblem(input) === null)
    .map(buildMeasurement);
  const abnormalReadings = readings.filter(reading => reading.abnormal);
  const assessment = parseAssessment(values);
  const result =
    assessment && calculateNews2({...assessment, readings, spo2Scale: resident.spo2Scale});

  return (
    <>
      {result && (
        <Card>
          <AppText variant="name">{formatTotal(result.total)}</AppText>
          <News2Breakdown result={result} />
        </Card>
      )}
      {abnormalReadings.length > 0 && (
        <Notice
          tone="red"
          message={t('form.abnormal', {
            readings: joinParts(...abnormalReadings.map(formatReading)),
          })}
        />
      )}
      {(abnormalReadings.length > 0 || result?.trigger) && <OfflineAlertNotice />}
    </>
  );
};
