import {defineCollection, type FacilityDocument} from '../store/collection';
import type {LocalDate} from '../time/localDate';

export const RESIDENT_STATUSES = ['active', 'discharged', 'deceased'] as const;

export type ResidentStatus = (typeof RESIDENT_STATUSES)[number];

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
  status: ResidentStatus;
  admittedAt: LocalDate;
  awaySince: Date | null;
  revision: number;
};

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
