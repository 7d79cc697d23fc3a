import type {AppScreenProps} from '../../features/navigation/routes';
import {ResidentDetail} from '../../widgets/residents/ResidentDetail';

export const ResidentScreen = ({route, navigation}: AppScreenProps<'Resident'>) => (
  <ResidentDetail
    residentId={route.params.residentId}
    tab={route.params.tab}
    vitalType={route.params.vitalType}
    onTabChange={tab => navigation.setParams({tab})}
  />
);
