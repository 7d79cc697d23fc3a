import {useTranslation} from 'react-i18next';

import {copyInvoicesCall} from '../../../domain/billing/calls';
import {getDefaultDueDate} from '../../../domain/billing/invoice';
import {addMonths, countDaysInMonth, getFirstDate, getMonth} from '../../../domain/time/localMonth';
import {useCall} from '../../features/api/useCall';
import {useFormat} from '../../features/localisation/useFormat';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useToday} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {MonthField} from '../../shared/ui/fields/MonthField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {CopyResult} from '../../widgets/billing/CopyResult';
import {DueDateField} from '../../widgets/billing/DueDateField';

export const CopyInvoicesScreen = ({navigation}: AppScreenProps<'CopyInvoices'>) => {
  const {t} = useTranslation(['billing', 'common']);
  const {formatDate} = useFormat();
  const today = useToday();
  const copyInvoices = useCall(copyInvoicesCall);
  const form = useAppForm({
    schema: copyInvoicesCall.input,
    defaultValues: {
      month: getMonth(today),
      dueDate: getDefaultDueDate(today),
      adjustsDayCounts: true,
    },
    onSubmit: values => copyInvoices.mutateAsync(values),
  });
  const month = form.watch('month');
  const sourceMonth = addMonths(month, -1);
  const sourceMonthText = formatDate(getFirstDate(sourceMonth), 'monthYear');
  const dayCounts = {from: countDaysInMonth(sourceMonth), to: countDaysInMonth(month)};

  if (copyInvoices.data) {
    return (
      <ScrollScreen title={t('copy.title')} width="form">
        <CopyResult result={copyInvoices.data} />
        <Button label={t('common:done')} onPress={navigation.goBack} />
      </ScrollScreen>
    );
  }
  return (
    <FormScreen title={t('copy.title')} form={form} submitLabel={t('copy.submit')}>
      <Card>
        <FormField form={form} name="month">
          {field => (
            <MonthField
              {...field}
              label={t('fields.month')}
              hint={t('copy.sourceHint', {month: sourceMonthText})}
              today={today}
            />
          )}
        </FormField>
        <FormField form={form} name="dueDate">
          {field => <DueDateField {...field} />}
        </FormField>
        {dayCounts.from !== dayCounts.to && (
          <FormField form={form} name="adjustsDayCounts">
            {field => <CheckboxField {...field} label={t('copy.adjustDayCounts', dayCounts)} />}
          </FormField>
        )}
      </Card>
    </FormScreen>
  );
};
