import {useTranslation} from 'react-i18next';

import {canWitness} from '../../../domain/stock/stock';
import {useUnwitnessedEntries} from '../../features/api/stockApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {WitnessControl} from './WitnessControl';

/** Colleagues' register lines that wait for a witness. Renders nothing when there are none. */
export const WitnessRequests = () => {
  const {t} = useTranslation('stock');
  const {formatDayTime, joinParts} = useFormat();
  const member = useMember();
  const pages = useUnwitnessedEntries();
  const entries = pages.data?.filter(entry => canWitness(entry, member.id)) ?? [];

  return (
    entries.length > 0 && (
      <CaptionedGroup caption={t('witness.requests')}>
        <RowsCard>
          {entries.map(entry => (
            <ListRow
              key={entry.id}
              title={joinParts(
                entry.medicineName,
                t(`lines.${entry.movement}`, {quantity: entry.quantity}),
              )}
              subtitle={joinParts(entry.residentName, formatDayTime(entry.at), entry.memberName)}
              trailing={<WitnessControl stockEntry={entry} />}
            />
          ))}
        </RowsCard>
        <ShowMoreButton pages={pages} />
      </CaptionedGroup>
    )
  );
};
