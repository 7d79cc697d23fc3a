import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import type {Handover, HandoverScope} from '../../../domain/handover/handover';
import {coversHandover, coversUnit} from '../../../domain/handover/handoverReceipt';
import {useHandoverReceipts, useSaveHandoverReceipt} from '../../features/api/handoverApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {Avatar} from '../../shared/ui/Avatar';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {LoadStatus} from '../../shared/ui/DataView';
import {IconDisc} from '../../shared/ui/Icon';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';

type HandoverFooterProps = {handover: Handover; scope: HandoverScope};

/** The residents with nothing to report, "I have read this", and who has read it. */
export const HandoverFooter = ({handover, scope}: HandoverFooterProps) => {
  const {t} = useTranslation('handover');
  const {formatDayTime, joinList, joinParts} = useFormat();
  const member = useMember();
  const saveReceipt = useSaveHandoverReceipt();
  const source = useHandoverReceipts();

  const names = handover.residentsWithoutItems.map(resident => resident.fullName);
  const receipts = (source.data ?? []).filter(
    receipt => receipt.readAt >= handover.since && (!scope.unit || coversUnit(receipt, scope.unit)),
  );
  const isRead = receipts.some(
    receipt => receipt.memberId === member.id && coversHandover(receipt, scope, handover),
  );

  return (
    <Column>
      {names.length > 0 && (
        <RowsCard>
          <ListRow
            title={t('nothingFor', {count: names.length})}
            subtitle={joinList(names)}
            leading={<IconDisc icon={CircleCheck} tone="green" />}
          />
        </RowsCard>
      )}
      {isRead ? (
        <Notice tone="green" icon={Check} message={t('receipt.done')} />
      ) : (
        <ActionButton label={t('receipt.confirm')} icon={Check} action={() => saveReceipt(scope)} />
      )}
      {source.hasError && <LoadStatus source={source} />}
      {receipts.length > 0 && (
        <CaptionedGroup caption={t('receipt.readers')}>
          <RowsCard>
            {receipts.map(({id, memberName, readAt, periodHours, unit}) => (
              <ListRow
                key={id}
                title={memberName}
                subtitle={joinParts(formatDayTime(readAt), t('hours', {count: periodHours}), unit)}
                leading={<Avatar name={memberName} size={40} />}
              />
            ))}
          </RowsCard>
        </CaptionedGroup>
      )}
    </Column>
  );
};
