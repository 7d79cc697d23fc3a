import {sortBy, sumBy} from 'es-toolkit';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';

import {issueInvoicesCall} from '../../../domain/billing/calls';
import {foldText} from '../../../domain/text/search';
import {useDraftInvoices} from '../../features/api/billingApi';
import {useCall} from '../../features/api/useCall';
import {useFacility} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {useFormatMoney} from './useFormatMoney';

/** Renders nothing while there are no drafts. */
export const IssueAllButton = () => {
  const {t} = useTranslation('billing');
  const formatMoney = useFormatMoney();
  const {currency} = useFacility();
  const issueInvoices = useCall(issueInvoicesCall);
  const drafts = useDraftInvoices().data ?? [];

  const issueDrafts = () => {
    const sortedDrafts = sortBy(drafts, [draft => foldText(draft.residentName)]);
    return issueInvoices.mutateAsync({invoiceIds: sortedDrafts.map(draft => draft.id)});
  };

  if (drafts.length === 0) {
    return null;
  }
  const total = sumBy(drafts, draft => draft.total);
  return (
    <ActionButton
      label={t('issueAll.label', {draftCount: drafts.length})}
      icon={Send}
      action={issueDrafts}
      confirmation={{
        title: t('issueAll.title', {count: drafts.length}),
        message: t('issueAll.message', {total: formatMoney(total, currency)}),
      }}
      successMessage={t('issueAll.done')}
    />
  );
};
