import {useResident} from '../../features/api/residentsApi';
import {ResidentIdentity} from '../residents/ResidentIdentity';

type OrderResidentProps = {residentId: string};

/** Names the resident above one of their orders. */
export const OrderResident = ({residentId}: OrderResidentProps) => {
  const {data: resident} = useResident(residentId);
  return resident && <ResidentIdentity resident={resident} />;
};
