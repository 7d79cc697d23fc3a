import type {ComponentProps} from 'react';

import type {Resident} from '../../../domain/residents/resident';
import {ListRow} from '../../shared/ui/ListRow';
import {ResidentAvatar} from './ResidentAvatar';
import {useResidentText} from './useResidentText';

type ResidentRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
  resident: Resident;
};

/** Photo, name and room. A former resident has their departure instead of a room. */
export const ResidentRow = ({resident, ...rowProps}: ResidentRowProps) => {
  const {formatRoom, formatDeparture} = useResidentText();
  return (
    <ListRow
      {...rowProps}
      title={resident.fullName}
      subtitle={formatDeparture(resident) || formatRoom(resident)}
      leading={<ResidentAvatar resident={resident} />}
    />
  );
};
