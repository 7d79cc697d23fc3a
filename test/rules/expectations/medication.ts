import {CARE_TEAM, describeResidentDocument, FACILITY_ID} from '../support/personas';

/** Entries and witness signatures go through submitEntries, so not even their owner writes them. */
const describeEntry = collection => ({
  collection,
  build: owner => ({
    path: `${collection}/entry`,
    data: {facilityId: FACILITY_ID, memberId: owner.id, witnessId: owner.id},
  }),
  asNonOwner: {read: CARE_TEAM},
  asOwner: {read: CARE_TEAM},
});

export const MEDICATION_EXPECTATIONS = [
  describeResidentDocument('absences', CARE_TEAM),
  describeResidentDocument('alerts', CARE_TEAM),
  describeResidentDocument('prescriptions', CARE_TEAM),
  describeResidentDocument('prescriptionVersions', CARE_TEAM),
  describeResidentDocument('doseEvents', CARE_TEAM),
  describeResidentDocument('doseSummaries', CARE_TEAM),
  describeResidentDocument('stockBalances', CARE_TEAM),
  describeEntry('doseEntries'),
  describeEntry('prnEntries'),
  describeEntry('stockEntries'),
];
