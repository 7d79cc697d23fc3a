import {useTranslation} from 'react-i18next';

import {saveInvoiceCall} from '../../../domain/billing/calls';
import {getDefaultDueDate, type Invoice} from '../../../domain/billing/invoice';
import {defineInvoiceFormSchema, getFormValues} from '../../../domain/billing/invoiceForm';
import {getMonth} from '../../../domain/time/localMonth';
import {useCall} from '../../features/api/useCall';
import {useFacility, useToday} from '../../features/session/useSession';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {MonthField} from '../../shared/ui/fields/MonthField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {useToast} from '../../shared/ui/overlay/Toast';
import {ResidentSelectField} from '../residents/ResidentSelectField';
import {DueDateField} from './DueDateField';
import {EMPTY_LINE, InvoiceLinesEditor} from './InvoiceLinesEditor';

const INITIAL_STATUSES = saveInvoiceCall.input.shape.status.unwrap().options;

type InvoiceFormProps = {title: string; draft: Invoice | null};

export const InvoiceForm = ({title, draft}: InvoiceFormProps) => {
  const {t} = useTranslation(['billing', 'common']);
  const closeScreen = useCloseScreen();
  const {showSuccess} = useToast();
  const language = useLanguage();
  const today = useToday();
  const saveInvoice = useCall(saveInvoiceCall);
  const schema = defineInvoiceFormSchema(useFacility().currency);

  const form = useAppForm({
    schema,
    defaultValues: draft
      ? getFormValues(draft, language)
      : {
          residentId: '',
          month: getMonth(today),
          dueDate: getDefaultDueDate(today),
          lines: [EMPTY_LINE],
          status: 'draft',
        },
    onSubmit: async values => {
      await saveInvoice.mutateAsync(schema.parse(values));
      showSuccess(t(values.status === 'draft' ? 'form.draftSaved' : 'actions.issue.done'));
      closeScreen();
    },
  });
  const isDraft = form.watch('status') === 'draft';

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(isDraft ? 'form.saveDraft' : 'actions.issue.label')}
    >
      <Card>
        <FormField form={form} name="residentId">
          {field => <ResidentSelectField {...field} />}
        </FormField>
        <FormField form={form} name="month">
          {field => <MonthField {...field} label={t('fields.month')} today={today} />}
        </FormField>
        <FormField form={form} name="dueDate">
          {field => <DueDateField {...field} />}
        </FormField>
      </Card>
      <InvoiceLinesEditor form={form} />
      <Card>
        <FormField form={form} name="status">
          {field => (
            <ChoiceField
              {...field}
              label={t('fields.status')}
              hint={t(isDraft ? 'form.draftHint' : 'actions.issue.message')}
              options={buildOptions(INITIAL_STATUSES, status => t(`statuses.${status}`))}
            />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
};
