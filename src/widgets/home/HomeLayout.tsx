import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';

import {useFormat} from '../../features/localisation/useFormat';
import {useFacility, useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {BrandScreen, BrandTitle} from '../../shared/ui/screen/BrandScreen';
import {AnnouncementsButton} from '../announcements/AnnouncementsButton';

type HomeLayoutProps = {
  /** Shown on the gradient, below the home's name and time. */
  panel?: ReactNode;
  children: ReactNode;
};

/** The frame of every staff home screen. */
export const HomeLayout = ({panel, children}: HomeLayoutProps) => {
  const {formatDate, formatTime, addHomeTimeLabel, joinParts} = useFormat();
  const facility = useFacility();
  const date = upperFirst(formatDate(useToday(), 'weekdayDayMonth'));
  const time = addHomeTimeLabel(formatTime(useNow()));

  return (
    <BrandScreen
      width="wide"
      action={<AnnouncementsButton />}
      header={
        <>
          <BrandTitle title={facility.name} subtitle={joinParts(date, time)} />
          {panel}
        </>
      }
    >
      {children}
    </BrandScreen>
  );
};
