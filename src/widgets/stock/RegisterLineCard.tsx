import {useTranslation} from 'react-i18next';

import {isCountMismatch, type RegisterLine} from '../../../domain/stock/stock';
import {useFormat} from '../../features/localisation/useFormat';
import {RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {WitnessControl} from './WitnessControl';

type RegisterLineCardProps = {line: RegisterLine; currentMedicineName: string | undefined};

export const RegisterLineCard = ({line, currentMedicineName}: RegisterLineCardProps) => {
  const {t} = useTranslation(['stock', 'doses', 'prescriptions']);
  const {formatDayTime, joinParts} = useFormat();

  return (
    <RowsCard>
      <ListRow
        title={joinParts(
          t(`lines.${line.movement}`, {quantity: line.quantity}),
          t('balanceAfter', {balance: line.balanceAfter}),
          isCountMismatch(line) && t('prescriptions:alerts.stockMismatch'),
        )}
        subtitle={joinParts(
          line.medicineName !== currentMedicineName && line.medicineName,
          formatDayTime(line.at),
          line.memberName,
          line.firstRecordedByName &&
            t('doses:history.firstRecordedBy', {name: line.firstRecordedByName}),
          line.note,
        )}
        minTextWidth={240}
        trailing={<WitnessControl key={line.id} stockEntry={line} />}
      />
    </RowsCard>
  );
};
