import {useTranslation} from 'react-i18next';

import {setInvoiceStatusCall} from '../../../domain/billing/calls';
import type {Invoice, InvoiceStatus} from '../../../domain/billing/invoice';
import {useCall} from '../../features/api/useCall';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {ActionButton} from '../../shared/ui/ActionButton';

const ACTIONS = [
  {name: 'issue', from: 'draft', to: 'issued', variant: 'primary'},
  {name: 'deleteDraft', from: 'draft', to: 'void', variant: 'danger'},
  {name: 'markPaid', from: 'issued', to: 'paid', variant: 'primary'},
  {name: 'void', from: 'issued', to: 'void', variant: 'danger'},
  {name: 'markUnpaid', from: 'paid', to: 'issued', variant: 'link'},
] as const;

type InvoiceActionsProps = {invoice: Invoice};

/** The status changes open to an admin. Those that cannot be undone ask first. */
export const InvoiceActions = ({invoice}: InvoiceActionsProps) => {
  const {t} = useTranslation('billing');
  const closeScreen = useCloseScreen();
  const setInvoiceStatus = useCall(setInvoiceStatusCall);

  const changeStatus = async (status: InvoiceStatus) => {
    await setInvoiceStatus.mutateAsync({invoiceId: invoice.id, status});
    if (invoice.status === 'draft' && status === 'void') {
      closeScreen();
    }
  };

  const getConfirmation = (name: (typeof ACTIONS)[number]['name']) =>
    name === 'markPaid' || name === 'markUnpaid'
      ? undefined
      : {title: t(`actions.${name}.title`), message: t(`actions.${name}.message`)};

  return ACTIONS.filter(action => action.from === invoice.status).map(({name, to, variant}) => (
    <ActionButton
      key={name}
      label={t(`actions.${name}.label`)}
      variant={variant}
      action={() => changeStatus(to)}
      confirmation={getConfirmation(name)}
      successMessage={t(`actions.${name}.done`)}
    />
  ));
};
