import {useTranslation} from 'react-i18next';

import {exportInvoicesCall} from '../../../domain/billing/calls';
import {addMonths, getFirstDate, getMonth} from '../../../domain/time/localMonth';
import {useCall} from '../../features/api/useCall';
import {buildFileName} from '../../features/documents/buildFileName';
import {useToday} from '../../features/session/useSession';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {useServices} from '../../shared/ports/services';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {ScrollScreen} from '../../shared/ui/screen/Screen';

const DATE_FIELDS = ['fromDate', 'toDate'] as const;

export const ExportInvoicesScreen = () => {
  const {t} = useTranslation('billing');
  const {fileSharer} = useServices();
  const language = useLanguage();
  const today = useToday();
  const exportInvoices = useCall(exportInvoicesCall);
  const form = useAppForm({
    schema: exportInvoicesCall.input,
    defaultValues: {
      fromDate: getFirstDate(addMonths(getMonth(today), -1)),
      toDate: today,
      language,
    },
    onSubmit: async values => {
      const {csvBase64} = await exportInvoices.mutateAsync(values);
      await fileSharer.shareFile({
        fileName: buildFileName([t('export.fileName'), values.fromDate, values.toDate], 'csv'),
        mimeType: 'text/csv',
        base64: csvBase64,
      });
    },
  });

  return (
    <ScrollScreen title={t('export.title')} width="form">
      <Card>
        <AppText color="muted">{t('export.message')}</AppText>
        {DATE_FIELDS.map(name => (
          <FormField key={name} form={form} name={name}>
            {field => (
              <DateTimeField
                {...field}
                label={t(`export.${name}`)}
                mode="date"
                initialValue={today}
              />
            )}
          </FormField>
        ))}
      </Card>
      <SubmitButton form={form} label={t('export.submit')} />
    </ScrollScreen>
  );
};
