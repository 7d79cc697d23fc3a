import {PRESCRIPTIONS} from '../../../domain/prescriptions/prescription';
import {type FacilityOperation, requireDocument} from '../store/operation';

export const findOrderResidentId = async (
  {prescriptionId}: {prescriptionId: string},
  operation: FacilityOperation,
): Promise<string> => (await requireDocument(operation, PRESCRIPTIONS, prescriptionId)).residentId;
