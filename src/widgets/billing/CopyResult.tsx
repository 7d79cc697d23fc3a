import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import type {copyInvoicesCall} from '../../../domain/billing/calls';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {LabeledValue} from '../../shared/ui/LabeledValue';

const SKIPPED_GROUPS = ['unbilledNames', 'alreadyBilledNames'] as const;

type CopyResultProps = {result: z.output<typeof copyInvoicesCall.output>};

/** Says how many drafts were made, and names every current resident who got none. */
export const CopyResult = ({result}: CopyResultProps) => {
  const {t} = useTranslation('billing');
  const title = t('copy.drafted', {count: result.draftedCount});
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        icon={ReceiptText}
        title={title}
        message={t(result.draftedCount > 0 ? 'copy.reviewHint' : 'copy.nothingToCopy')}
      />
      {SKIPPED_GROUPS.filter(group => result[group].length > 0).map(group => (
        <Card key={group}>
          <LabeledValue label={t(`copy.${group}`)} value={result[group].join('\n')} />
        </Card>
      ))}
    </>
  );
};
