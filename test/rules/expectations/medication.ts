import {CARE_TEAM, describeResidentDocument, FACILITY_ID} from '../support/personas';

export const MEDICATION_EXPECTATIONS = [
  describeResidentDocument('alerts', CARE_TEAM),
  describeResidentDocument('prescriptions', CARE_TEAM),
  describeResidentDocument('prescriptionVersions', CARE_TEAM),
  describeResidentDocument('doseEvents', CARE_TEAM),
  describeResidentDocument('doseSummaries', CARE_TEAM),
  describeResidentDocument('prnEntries', CARE_TEAM),
  describeResidentDocument('absences', CARE_TEAM),
  {
    collection: 'doseEntries',
    build: owner => ({
      path: 'doseEntries/entry',
      data: {facilityId: FACILITY_ID, memberId: owner.id, state: 'given'},
    }),
    asNonOwner: {read: CARE_TEAM},
    asOwner: {read: CARE_TEAM},
  },
];
