import {type ReactNode, useState} from 'react';

import type {Resident} from '../../../domain/residents/resident';
import {useResident} from '../../features/api/residentsApi';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';

type ResidentLoaderProps = {residentId: string; children: (resident: Resident) => ReactNode};

/** Shows a screen with the load status until the resident is known, and then `children`. */
export const ResidentLoader = ({residentId, children}: ResidentLoaderProps) => {
  const source = useResident(residentId);
  // A discharge reloads the resident. Keeping the last one keeps an open form and its input.
  const [resident, setResident] = useState(source.data);
  if (source.data && source.data !== resident) {
    setResident(source.data);
  }

  return resident?.id === residentId ? (
    children(resident)
  ) : (
    <ScrollScreen width="form">
      <LoadStatus source={source} />
    </ScrollScreen>
  );
};
