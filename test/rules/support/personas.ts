export const FACILITY_ID = 'cedar';
export const RESIDENT_ID = 'fatima';
export const OTHER_RESIDENT_ID = 'marcel';

export const CARE_TEAM = ['admin', 'doctor', 'nurse', 'care'];
export const STAFF = [...CARE_TEAM, 'general'];
/** `family` is linked to RESIDENT_ID, and `otherFamily` to OTHER_RESIDENT_ID. */
export const ALL_MEMBERS = [...STAFF, 'family', 'otherFamily'];

const buildMember = (id, role, overrides = {}) => ({
  id,
  role,
  facilityId: FACILITY_ID,
  authUserId: `uid-${id}`,
  displayName: `Name of ${id}`,
  status: 'active',
  residentIds: role === 'family' ? [RESIDENT_ID] : [],
  ...overrides,
});

/** Member documents. Each id is also the persona's name in the expectation tables. */
export const PERSONAS = [
  ...[...STAFF, 'family'].flatMap(role => [
    buildMember(role, role),
    buildMember(`deactivated-${role}`, role, {status: 'deactivated'}),
    buildMember(`foreign-${role}`, role, {facilityId: 'elsewhere'}),
  ]),
  buildMember('otherFamily', 'family', {residentIds: [OTHER_RESIDENT_ID]}),
];

/** Describes a server-written document about the resident, and who may read it. */
export const describeResidentDocument = (collection, readers) => ({
  collection,
  build: () => ({
    path: `${collection}/${RESIDENT_ID}`,
    data: {facilityId: FACILITY_ID, residentId: RESIDENT_ID},
  }),
  asNonOwner: {read: readers},
});
