import type {Alert} from '../../../domain/alerts/alert';
import {useFormat} from '../../features/localisation/useFormat';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {useAlertText} from './useAlertText';

type AlertRowProps = {alert: Alert; onOpen: (alert: Alert) => void};

export const AlertRow = ({alert, onOpen}: AlertRowProps) => {
  const {joinParts} = useFormat();
  const text = useAlertText()(alert);

  return (
    <ListRow
      title={text.title}
      subtitle={joinParts(alert.residentName)}
      detail={text.details}
      leading={<IconDisc icon={text.icon} tone={text.tone} />}
      onPress={() => onOpen(alert)}
    />
  );
};
