import {sum} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import {useFieldArray, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MAX_INVOICE_LINES} from '../../../domain/billing/calls';
import {calculateLineTotal} from '../../../domain/billing/invoice';
import {defineLineAmountsSchema, type InvoiceFormValues} from '../../../domain/billing/invoiceForm';
import {useFacility} from '../../features/session/useSession';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {RowsCard} from '../../shared/ui/Card';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {ListRow} from '../../shared/ui/ListRow';
import {ErrorNotice} from '../../shared/ui/Notice';
import {InvoiceLineFields} from './InvoiceLineFields';
import {useFormatMoney} from './useFormatMoney';

export const EMPTY_LINE = {label: '', qty: '1', unitPrice: ''};

type InvoiceLinesEditorProps = {form: AppForm<InvoiceFormValues>};

export const InvoiceLinesEditor = ({form}: InvoiceLinesEditorProps) => {
  const {t} = useTranslation('billing');
  const {currency} = useFacility();
  const formatMoney = useFormatMoney();
  const getReasonText = useReasonText();
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const totalError = useFormState({control, name: 'lines'}).errors.lines?.message;

  const amountsSchema = defineLineAmountsSchema(currency);
  const lines: InvoiceFormValues['lines'] = useWatch({control, name: 'lines'});
  const lineTotals = lines.map(line => {
    const amounts = amountsSchema.safeParse(line).data;
    return amounts ? calculateLineTotal(amounts) : 0;
  });

  return (
    <>
      {fields.map((field, index) => (
        <InvoiceLineFields
          key={field.id}
          form={form}
          index={index}
          lineTotal={lineTotals[index] ?? 0}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_INVOICE_LINES && (
        <Button
          label={t('form.addLine')}
          variant="secondary"
          icon={Plus}
          onPress={() => append(EMPTY_LINE)}
        />
      )}
      <RowsCard>
        <ListRow
          title={t('fields.total')}
          titleVariant="name"
          subtitle={t('form.deductionHint')}
          trailing={<AppText variant="name">{formatMoney(sum(lineTotals), currency)}</AppText>}
        />
      </RowsCard>
      {totalError ? <ErrorNotice message={getReasonText(totalError)} /> : null}
    </>
  );
};
