import type {AppScreenProps} from '../../features/navigation/routes';
import {EditProfileForm} from '../../widgets/residents/EditProfileForm';
import {ResidentLoader} from '../../widgets/residents/ResidentLoader';

export const EditResidentScreen = ({route}: AppScreenProps<'EditResident'>) => (
  <ResidentLoader residentId={route.params.residentId}>
    {resident => <EditProfileForm key={resident.id} resident={resident} />}
  </ResidentLoader>
);
