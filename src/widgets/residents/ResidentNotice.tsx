import HeartOff from 'lucide-react-native/icons/heart-off';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {Notice} from '../../shared/ui/Notice';
import {useResidentText} from './useResidentText';

type ResidentNoticeProps = {resident: Resident};

/** What must be seen on every tab: a closed record, or a wish not to be resuscitated. */
export const ResidentNotice = ({resident}: ResidentNoticeProps) => {
  const {t} = useTranslation('residents');
  const {joinParts} = useFormat();
  const {formatDeparture} = useResidentText();

  if (resident.status !== 'active') {
    return (
      <Notice
        tone="muted"
        icon={Lock}
        message={joinParts(formatDeparture(resident), t('readOnly'))}
      />
    );
  }
  if (resident.resuscitation === 'doNotAttempt') {
    return <Notice tone="violet" icon={HeartOff} message={t('resuscitation.doNotAttempt')} />;
  }
  return null;
};
