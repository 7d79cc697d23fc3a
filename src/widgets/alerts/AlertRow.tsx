import {useState} from 'react';

import type {Alert} from '../../../domain/alerts/alert';
import {useFormat} from '../../features/localisation/useFormat';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {AlertSheet} from './AlertSheet';
import {useAlertText} from './useAlertText';

type AlertRowProps = {alert: Alert};

export const AlertRow = ({alert}: AlertRowProps) => {
  const {joinParts} = useFormat();
  const text = useAlertText()(alert);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={text.title}
        subtitle={joinParts(alert.residentName)}
        detail={text.details}
        leading={<IconDisc icon={text.icon} tone={text.tone} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AlertSheet alert={alert} text={text} onClose={() => setIsOpen(false)} />}
    </>
  );
};
