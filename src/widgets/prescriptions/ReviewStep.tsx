import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {listUnknownSubstances} from '../../../domain/medicines/lookup';
import {convertOrderForm, type OrderFormValues} from '../../../domain/prescriptions/orderForm';
import {buildOrder, orderInputSchema} from '../../../domain/prescriptions/orderInput';
import type {Prescription} from '../../../domain/prescriptions/prescription';
import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {type OrderPreview, useOrderPreview} from '../../features/medication/useOrderPreview';
import {useNow} from '../../shared/hooks/useNow';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {OrderSummaryCard} from './OrderSummaryCard';
import {OrderWarningNotices} from './OrderWarningNotices';

const PREVIEWED_DOSE_COUNT = 4;

const NextDoses = ({occurrences, lastDoseAt}: OrderPreview) => {
  const {t} = useTranslation('prescriptions');
  const {formatDate, formatDayTime, formatTime, joinParts} = useFormat();

  return (
    <CaptionedGroup caption={t('review.nextDoses')}>
      <Card>
        {occurrences.slice(0, PREVIEWED_DOSE_COUNT).map(({key, localDate, scheduledAt}) => (
          <AppText key={localDate + key}>
            {joinParts(
              upperFirst(formatDate(localDate, 'weekdayDayMonth')),
              formatTime(scheduledAt),
            )}
          </AppText>
        ))}
        {occurrences.length === 0 && <Notice tone="amber" message={t('errors.noDosesLeft')} />}
        {lastDoseAt && occurrences.length > PREVIEWED_DOSE_COUNT && (
          <AppText color="muted">{t('review.lastDose', {time: formatDayTime(lastDoseAt)})}</AppText>
        )}
      </Card>
    </CaptionedGroup>
  );
};

type ReviewStepProps = {
  form: AppForm<OrderFormValues>;
  resident: Resident;
  current: Prescription | null;
};

export const ReviewStep = ({form, resident, current}: ReviewStepProps) => {
  const {t} = useTranslation('prescriptions');
  const {joinList} = useFormat();
  // The earlier steps have validated every field but the reason, which is typed here.
  const input = orderInputSchema.parse({...convertOrderForm(form.getValues()), overrideReason: ''});
  const order = buildOrder(input, current, useNow());
  const source = useOrderPreview(order, current?.id ?? null, resident);
  const uncheckedNames = [order.drug, ...resident.allergies].flatMap(listUnknownSubstances);

  return (
    <>
      <OrderSummaryCard order={order} />
      {uncheckedNames.length > 0 && (
        <Notice tone="amber" message={t('review.notChecked', {names: joinList(uncheckedNames)})} />
      )}
      <DataView source={source}>
        {preview => (
          <>
            {preview.warnings.length > 0 && (
              <Card>
                <OrderWarningNotices warnings={preview.warnings} />
                <FormField form={form} name="overrideReason">
                  {field => (
                    <TextField
                      {...field}
                      label={t('fields.overrideReason')}
                      hint={t('hints.overrideReason')}
                    />
                  )}
                </FormField>
              </Card>
            )}
            {!order.prn && <NextDoses {...preview} />}
            <SubmitButton form={form} label={t('review.submit')} />
          </>
        )}
      </DataView>
    </>
  );
};
