import {useTranslation} from 'react-i18next';

import type {DisplayState} from '../../../domain/doses/doseTiming';
import {useFormat} from '../../features/localisation/useFormat';
import {Badge} from '../../shared/ui/Badge';
import {getDoseAppearance} from './doseAppearance';

type DoseStateBadgeProps = {state: DisplayState; recordedAt?: Date | null};

export const DoseStateBadge = ({state, recordedAt}: DoseStateBadgeProps) => {
  const {t} = useTranslation('doses');
  const {formatTime} = useFormat();
  const label =
    state === 'given' && recordedAt
      ? t('givenAt', {time: formatTime(recordedAt)})
      : t(`states.${state}`);
  return <Badge label={label} {...getDoseAppearance(state)} />;
};
