import {useResident} from '../../features/api/residentsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {DataView} from '../../shared/ui/DataView';
import {ListRow} from '../../shared/ui/ListRow';
import {ResidentAvatar} from '../residents/ResidentAvatar';
import {useResidentText} from '../residents/useResidentText';

type UploadSubjectProps = {residentId: string};

/** Names the resident above an upload form, so that a file does not go to the wrong record. */
export const UploadSubject = ({residentId}: UploadSubjectProps) => {
  const {joinParts} = useFormat();
  const {formatRoom, formatBirthDate} = useResidentText();
  return (
    <DataView source={useResident(residentId)}>
      {resident => (
        <ListRow
          title={resident.fullName}
          titleVariant="name"
          subtitle={joinParts(formatRoom(resident), formatBirthDate(resident))}
          leading={<ResidentAvatar resident={resident} />}
        />
      )}
    </DataView>
  );
};
