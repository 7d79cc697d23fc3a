import {useTranslation} from 'react-i18next';

import {STRIKE_REASONS} from '../../../domain/vitals/strikeReasons';
import {vitalStrikeEntrySchema} from '../../../domain/vitals/vitalEntryInput';
import {useFormat} from '../../features/localisation/useFormat';
import {useEntryStamp, useOutbox} from '../../features/outbox/useOutbox';
import type {DisplayedReading} from '../../features/vitals/queuedReadings';
import {useVitalText} from '../../features/vitals/useVitalText';
import {AppText} from '../../shared/ui/AppText';
import {ReasonField} from '../../shared/ui/fields/ReasonField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {Sheet} from '../../shared/ui/overlay/Sheet';

const strikeFormSchema = vitalStrikeEntrySchema.pick({reason: true});

type StrikeReadingSheetProps = {reading: DisplayedReading; onClose: () => void};

export const StrikeReadingSheet = ({reading, onClose}: StrikeReadingSheetProps) => {
  const {t} = useTranslation('vitals');
  const {formatDayTime, joinParts} = useFormat();
  const {formatReading, formatStrikeMark} = useVitalText();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();
  const {id: readingId, residentId} = reading;

  const form = useAppForm({
    schema: strikeFormSchema,
    defaultValues: {reason: ''},
    onSubmit: async ({reason}) => {
      await outbox.enqueue([
        {
          residentId,
          label: joinParts(formatReading(reading), formatStrikeMark(reason)),
          entry: {...createStamp(), kind: 'vitalStrike', residentId, readingId, reason},
        },
      ]);
      onClose();
    },
  });

  return (
    <Sheet title={t('strike.title')} onClose={onClose}>
      <AppText variant="name">
        {joinParts(formatReading(reading), formatDayTime(reading.takenAt))}
      </AppText>
      <AppText color="muted">{t('strike.message')}</AppText>
      <FormField form={form} name="reason">
        {field => (
          <ReasonField
            {...field}
            label={t('strike.reason')}
            presets={buildOptions(STRIKE_REASONS, code => t(`strike.reasons.${code}`))}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('strike.submit')} />
    </Sheet>
  );
};
