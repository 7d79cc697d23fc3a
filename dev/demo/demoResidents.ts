import type {ResidentProfile} from '../../domain/residents/calls';

const GROUND_FLOOR = 'Ground floor';
const FIRST_FLOOR = 'First floor';

export const DEMO_RESIDENTS = {
  fatima: {
    fullName: 'Fatima-Zahra Benaïssa',
    birthDate: '1938-03-01',
    room: '12',
    unit: GROUND_FLOOR,
    allergies: ['Penicillin'],
    history: 'Type 2 diabetes, heart failure, high blood pressure. Speaks Arabic and French.',
    emergencyNotes: 'Call her son Karim first. He lives in Montreal.',
    resuscitation: 'attempt',
    contacts: [
      {name: 'Karim Benaïssa', relationship: 'Son', phone: '+1 514 555 0142'},
      {name: 'Leila Mansour', relationship: 'Niece', phone: '06 39 98 41 27'},
    ],
  },
  marcel: {
    fullName: 'Marcel Dubreuil',
    birthDate: '1938-09-17',
    room: '14',
    unit: GROUND_FLOOR,
    allergiesAsked: true,
    history: 'COPD, atrial fibrillation. Retired railway engineer.',
    resuscitation: 'attempt',
    contacts: [{name: 'Claire Dubreuil', relationship: 'Daughter', phone: '06 39 98 12 60'}],
  },
  odette: {
    fullName: 'Odette Lemaire',
    birthDate: '1933-12-05',
    room: '3',
    unit: GROUND_FLOOR,
    allergies: ['Codeine'],
    history: 'Alzheimer’s disease, underactive thyroid. Walks with a frame.',
    resuscitation: 'doNotAttempt',
    contacts: [{name: 'Paul Lemaire', relationship: 'Son', phone: '06 39 98 75 03'}],
  },
  marie: {
    fullName: 'Marie-Antoinette de la Villardière',
    birthDate: '1936-06-22',
    room: '21',
    unit: FIRST_FLOOR,
    allergiesAsked: true,
    history: 'Rheumatoid arthritis, osteoporosis.',
  },
  youssef: {
    fullName: 'Youssef Haddad',
    birthDate: '1941-01-30',
    room: '22',
    unit: FIRST_FLOOR,
    allergiesAsked: true,
    history: 'Parkinson’s disease. His doses are time-critical.',
  },
  edith: {
    fullName: 'Edith Whitlock',
    birthDate: '1935-04-11',
    room: '25',
    unit: FIRST_FLOOR,
    allergies: ['Aspirin'],
    history: 'Stroke in 2023, glaucoma.',
  },
  giulia: {fullName: 'Giulia Romano', birthDate: '1943-08-08', room: '26', unit: FIRST_FLOOR},
} satisfies Record<string, ResidentProfile>;

export type DemoResidentKey = keyof typeof DEMO_RESIDENTS;
