import {defineCollection, type FacilityDocument} from '../store/collection';
import type {LocalDate} from '../time/localDate';

export const FORMER_STATUSES = ['discharged', 'deceased'] as const;

export type FormerStatus = (typeof FORMER_STATUSES)[number];

export const RESIDENT_STATUSES = ['active', ...FORMER_STATUSES] as const;

export type ResidentStatus = (typeof RESIDENT_STATUSES)[number];

export const RESUSCITATION_WISHES = ['unknown', 'attempt', 'doNotAttempt'] as const;

export type ResuscitationWish = (typeof RESUSCITATION_WISHES)[number];

/** The NEWS2 scale for oxygen saturation. Scale 2 has a target of 88–92%. */
export type Spo2Scale = 1 | 2;

export type Contact = {name: string; relationship: string; phone: string};

export type Resident = FacilityDocument & {
  fullName: string;
  /** `fullName` without case and accents, which orders lists. */
  sortName: string;
  birthDate: LocalDate;
  room: string;
  unit: string;
  photoKey: string | null;
  allergies: string[];
  /** With no `allergies`, true means "none known" and false means "not asked". */
  allergiesAsked: boolean;
  history: string;
  emergencyNotes: string;
  contacts: Contact[];
  resuscitation: ResuscitationWish;
  spo2Scale: Spo2Scale;
  status: ResidentStatus;
  admittedAt: LocalDate;
  /** When the discharge or death was recorded. Null while the resident is active. */
  leftAt: Date | null;
  awaySince: Date | null;
  revision: number;
};

/** The values of the profile fields that an admission may leave out. */
export const DEFAULT_PROFILE = {
  unit: '',
  allergies: [],
  allergiesAsked: false,
  history: '',
  emergencyNotes: '',
  contacts: [],
  resuscitation: 'unknown',
} satisfies Partial<Resident>;

/** What general staff may know of a resident. */
export type ResidentCard = FacilityDocument &
  Pick<Resident, 'fullName' | 'sortName' | 'photoKey'> & {isActive: boolean};

export const RESIDENTS = defineCollection<Resident>('residents', {
  fields: [
    'fullName',
    'birthDate',
    'room',
    'unit',
    'photoKey',
    'allergies',
    'allergiesAsked',
    'history',
    'emergencyNotes',
    'contacts',
    'resuscitation',
    'spo2Scale',
    'status',
    'admittedAt',
    'awaySince',
  ],
  getLabel: resident => resident.fullName,
});

export const RESIDENT_CARDS = defineCollection<ResidentCard>('residentCards');

export const buildResidentCard = (resident: Resident): ResidentCard => ({
  id: resident.id,
  facilityId: resident.facilityId,
  fullName: resident.fullName,
  sortName: resident.sortName,
  photoKey: resident.photoKey,
  isActive: resident.status === 'active',
});
