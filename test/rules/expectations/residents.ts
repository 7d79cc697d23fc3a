import {CARE_TEAM, describeResidentDocument, STAFF} from '../support/personas';

export const RESIDENT_EXPECTATIONS = [
  describeResidentDocument('residents', CARE_TEAM),
  describeResidentDocument('residentCards', STAFF),
  describeResidentDocument('familySummaries', [...CARE_TEAM, 'family']),
  describeResidentDocument('vitalReadings', CARE_TEAM),
  describeResidentDocument('news2Scores', CARE_TEAM),
  describeResidentDocument('news2Trends', CARE_TEAM),
  describeResidentDocument('notes', CARE_TEAM),
];
