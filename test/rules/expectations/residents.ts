import {CARE_TEAM, describeResidentDocument, STAFF} from '../support/personas';

export const RESIDENT_EXPECTATIONS = [
  describeResidentDocument('residents', CARE_TEAM),
  describeResidentDocument('residentCards', [...STAFF, 'family']),
  describeResidentDocument('familySummaries', ['family']),
];
