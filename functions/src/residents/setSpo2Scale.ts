import {setSpo2ScaleCall} from '../../../domain/residents/calls';
import {RESIDENTS} from '../../../domain/residents/resident';
import {handleMemberCall} from '../calls/handler';
import {requireDocument} from '../store/operation';
import {requireActiveResident} from './requireActiveResident';
import {writeResident} from './writeResident';

/** Leaves `revision` unchanged, because no profile form holds the scale. */
export const setSpo2Scale = handleMemberCall(
  setSpo2ScaleCall,
  async ({residentId, spo2Scale}, context) => {
    const resident = await requireDocument(context, RESIDENTS, residentId);
    requireActiveResident(resident);
    await writeResident(context, {...resident, spo2Scale});
    return {};
  },
);
