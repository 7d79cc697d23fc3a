export const ROLES = ['admin', 'doctor', 'nurse', 'care', 'general', 'family'] as const;

export type Role = (typeof ROLES)[number];

const CARE_TEAM = ['admin', 'doctor', 'nurse', 'care'] as const;

/** Drives the function wrapper and the screens. firestore.rules states the read rights again. */
const ROLES_BY_RIGHT = {
  useApp: ROLES,
  manageFacility: ['admin'],
  manageMembers: ['admin'],
  readAudit: ['admin'],

  readClinicalRecord: CARE_TEAM,
  readFamilySummary: ['family'],
  admitResidents: ['admin'],
  editResidents: ['admin', 'doctor', 'nurse'],

  prescribe: ['doctor'],
  reviewResidents: ['doctor'],
  recordDoses: ['doctor', 'nurse'],
  correctOthersDoses: ['nurse'],
  closeAlerts: ['doctor', 'nurse'],
  witnessStock: ['doctor', 'nurse', 'care'],
  readHandover: ['nurse', 'care'],

  logVitals: ['doctor', 'nurse', 'care'],
  writeNotes: ['doctor', 'nurse', 'care'],
  writeClinicalNotes: ['doctor'],

  readResults: ['admin', 'doctor', 'nurse'],
  readSharedResults: ['admin', 'doctor', 'nurse', 'family'],
  uploadResults: ['nurse'],
  shareResults: ['admin'],
  readPhotos: [...CARE_TEAM, 'family'],
  uploadPhotos: CARE_TEAM,
  savePhotos: ['family'],
  withdrawPhotos: ['admin'],

  messageFamilies: CARE_TEAM,
  joinCareTeams: ['doctor', 'nurse', 'care'],

  buildReports: ['admin', 'doctor', 'nurse'],
  postAnnouncements: ['admin'],
  manageInvoices: ['admin'],
  readInvoices: ['admin', 'family'],
} as const satisfies Record<string, readonly Role[]>;

export type Right = keyof typeof ROLES_BY_RIGHT;

export const listRolesWithRight = (right: Right): readonly Role[] => ROLES_BY_RIGHT[right];

export const hasRight = (role: Role, right: Right): boolean =>
  listRolesWithRight(right).includes(role);
