import {Refusal} from '../../../domain/calls/refusal';
import {saveResidentCall} from '../../../domain/residents/calls';
import {getLocalDate} from '../../../domain/time/zone';
import {handleMemberCall, requireRight} from '../calls/handler';
import {openDoseChart} from '../doses/doseChart';
import {recheckAllergies} from '../prescriptions/recheckAllergies';
import {admitResident} from './admitResident';
import {requireActiveResident} from './requireActiveResident';
import {writeResident} from './writeResident';

export const saveResident = handleMemberCall(saveResidentCall, async (input, context) => {
  const {residentId, revision, ...profile} = input;
  if (profile.birthDate > getLocalDate(context.now, context.facility.timezone)) {
    throw new Refusal('invalid-argument', 'futureDate', {field: 'birthDate'});
  }

  if (residentId === undefined) {
    requireRight(context.member, 'admitResidents');
    const admitted = await admitResident(context, profile);
    return {residentId: admitted.id, revision: admitted.revision};
  }

  const chart = await openDoseChart(context, residentId);
  const current = chart.resident;
  requireActiveResident(current);
  if (revision !== current.revision) {
    throw new Refusal('aborted', 'staleRevision');
  }
  const merged = {...current, ...profile};
  const saved = await writeResident(context, {
    ...merged,
    allergiesAsked: merged.allergiesAsked || merged.allergies.length > 0,
    revision: current.revision + 1,
  });
  await recheckAllergies({...chart, resident: saved});
  return {residentId, revision: saved.revision};
});
