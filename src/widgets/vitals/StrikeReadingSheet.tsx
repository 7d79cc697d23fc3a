import {useTranslation} from 'react-i18next';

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

const PRESET_REASONS = ['typo', 'wrongResident', 'faultyDevice'] as const;

const strikeFormSchema = vitalStrikeEntrySchema.pick({reason: true});

type StrikeReadingSheetProps = {reading: DisplayedReading; onClose: () => void};

export const StrikeReadingSheet = ({reading, onClose}: StrikeReadingSheetProps) => {
  const {t} = useTranslation('vitals');
  const {formatDayTime, joinParts} = useFormat();
  const {formatReading} = useVitalText();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();
  const {id: readingId, residentId} = reading;
  const presetTexts = PRESET_REASONS.map(code => t(`strike.reasons.${code}`));

  const form = useAppForm({
    schema: strikeFormSchema,
    defaultValues: {reason: ''},
    onSubmit: async ({reason}) => {
      await outbox.enqueue([
        {
          residentId,
          label: joinParts(formatReading(reading), t('strike.mark', {reason})),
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
            presets={buildOptions(presetTexts, text => text)}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('strike.submit')} />
    </Sheet>
  );
};
