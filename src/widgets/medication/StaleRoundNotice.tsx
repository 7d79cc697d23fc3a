import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {Notice} from '../../shared/ui/Notice';

type StaleRoundNoticeProps = {staleSince: Date | null};

/** Says how old the round is while it cannot be updated. */
export const StaleRoundNotice = ({staleSince}: StaleRoundNoticeProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime} = useFormat();
  const isOnline = useIsOnline();

  if (isOnline && !staleSince) {
    return null;
  }
  const age = staleSince ? t('round.lastSynced', {time: formatDayTime(staleSince)}) : '';
  return (
    <Notice tone="amber" icon={CloudOff} message={`${age} ${t('round.colleaguesHidden')}`.trim()} />
  );
};
