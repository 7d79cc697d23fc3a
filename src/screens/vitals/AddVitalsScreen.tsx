import type {AppScreenProps} from '../../features/navigation/routes';
import {ResidentLoader} from '../../widgets/residents/ResidentLoader';
import {VitalsForm} from '../../widgets/vitals/VitalsForm';

export const AddVitalsScreen = ({route}: AppScreenProps<'AddVitals'>) => (
  <ResidentLoader residentId={route.params.residentId}>
    {resident => <VitalsForm key={resident.id} resident={resident} />}
  </ResidentLoader>
);
