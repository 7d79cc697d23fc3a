import type {ReactNode} from 'react';

import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {ResidentAvatar} from './ResidentAvatar';
import {useResidentText} from './useResidentText';

type ResidentIdentityProps = {
  resident: Resident;
  isTitle?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** What staff check before any clinical action: photo, name, room, birth date and allergies. */
export const ResidentIdentity = ({
  resident,
  isTitle,
  trailing = null,
  onPress,
}: ResidentIdentityProps) => {
  const {joinParts} = useFormat();
  const {formatRoom, formatBirthDate, formatAge, formatAllergies} = useResidentText();
  const hasAllergies = resident.allergies.length > 0;
  const needsNotice = hasAllergies || !resident.allergiesAsked;

  return (
    <Column gap="tiny">
      <ListRow
        title={resident.fullName}
        titleVariant={isTitle ? 'title' : 'name'}
        subtitle={joinParts(
          formatRoom(resident),
          isTitle ? formatAge(resident) : formatBirthDate(resident),
          !needsNotice && formatAllergies(resident),
        )}
        leading={<ResidentAvatar resident={resident} size={isTitle ? 64 : 56} />}
        trailing={trailing}
        minTextWidth={isTitle ? 240 : undefined}
        onPress={onPress}
      />
      {needsNotice && (
        <Notice tone={hasAllergies ? 'red' : 'amber'} message={formatAllergies(resident)} />
      )}
    </Column>
  );
};
