import {useTranslation} from 'react-i18next';

import type {InvoiceStatusChange} from '../../../domain/billing/invoice';
import {useFormat} from '../../features/localisation/useFormat';
import {useHasRight} from '../../features/session/useSession';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {getStatusAppearance} from './InvoiceStatusBadge';

type InvoiceHistoryProps = {history: InvoiceStatusChange[]};

export const InvoiceHistory = ({history}: InvoiceHistoryProps) => {
  const {t} = useTranslation('billing');
  const {formatDayTime, addHomeTimeLabel, joinParts} = useFormat();
  const canSeeDrafts = useHasRight('manageInvoices');
  const changes = history.filter(change => canSeeDrafts || change.status !== 'draft');

  return (
    <CaptionedGroup caption={t('history.title')}>
      <RowsCard>
        {changes.map(({status, at, memberName}, index) => (
          <ListRow
            key={index}
            title={t(
              changes[index - 1]?.status === 'paid' ? 'history.unpaid' : `history.${status}`,
            )}
            subtitle={joinParts(addHomeTimeLabel(formatDayTime(at)), memberName)}
            leading={<IconDisc {...getStatusAppearance(status)} />}
          />
        ))}
      </RowsCard>
    </CaptionedGroup>
  );
};
