import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import type {InvoiceFormValues} from '../../../domain/billing/invoiceForm';
import {useFacility} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {Row} from '../../shared/ui/Layout';
import {useFormatMoney} from './useFormatMoney';

// The decimal keypads have no minus sign, which a deduction needs.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type InvoiceLineFieldsProps = {
  form: AppForm<InvoiceFormValues>;
  index: number;
  /** In minor units. */
  lineTotal: number;
  onRemove?: () => void;
};

export const InvoiceLineFields = ({form, index, lineTotal, onRemove}: InvoiceLineFieldsProps) => {
  const {t} = useTranslation(['billing', 'common']);
  const {currency} = useFacility();
  const formatMoney = useFormatMoney();
  const title = t('form.lineNumber', {number: index + 1});

  return (
    <Card role="group" aria-label={title}>
      <FormField form={form} name={`lines.${index}.label`}>
        {field => <TextField {...field} label={t('fields.label')} />}
      </FormField>
      <Row isWrapping style={styles.amounts}>
        <View style={styles.amount}>
          <FormField form={form} name={`lines.${index}.qty`}>
            {field => <TextField {...field} label={t('fields.qty')} inputMode="decimal" />}
          </FormField>
        </View>
        <View style={styles.amount}>
          <FormField form={form} name={`lines.${index}.unitPrice`}>
            {field => (
              <TextField
                {...field}
                label={t('form.unitPriceIn', {currency})}
                keyboardType={SIGNED_DECIMAL_KEYBOARD}
              />
            )}
          </FormField>
        </View>
      </Row>
      <Row isWrapping isSpread>
        <AppText variant="strong">{formatMoney(lineTotal, currency)}</AppText>
        {onRemove && (
          <IconButton
            label={t('common:removeItem', {item: title})}
            icon={Trash2}
            color="red"
            onPress={onRemove}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  amounts: {alignItems: 'flex-start'},
  amount: {flexGrow: 1, flexBasis: 140},
});
