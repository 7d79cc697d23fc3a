import type {NoteContent} from '../../domain/notes/noteEntryInput';
import type {DemoHome} from './demoHome';
import type {DemoResidentKey} from './demoResidents';

export type DemoSet = [
  systolic: number,
  diastolic: number,
  pulse: number,
  temp: number,
  spo2: number,
  resp: number,
];

/** Every list is newest first. Glucose is in g/L. */
type DemoVitals = {dailySets: DemoSet[]; dailyGlucose?: number[]; weights: number[]};

type DemoNote = NoteContent & {
  resident: DemoResidentKey;
  author: keyof DemoHome['members'];
  hoursAgo: number;
};

export const DEMO_VITALS: Record<DemoResidentKey, DemoVitals> = {
  fatima: {
    dailySets: [
      [128, 76, 72, 36.8, 96, 16],
      [134, 80, 76, 36.6, 97, 16],
      [141, 84, 74, 36.7, 96, 17],
      [131, 78, 70, 36.5, 97, 15],
    ],
    dailyGlucose: [1.24, 1.38, 1.1, 1.52, 1.31, 1.19, 1.27],
    weights: [64.2, 64.6, 64.1],
  },
  // A chest infection that has been building for two days.
  marcel: {
    dailySets: [
      [132, 78, 96, 37.6, 89, 22],
      [136, 80, 92, 37.3, 94, 20],
      [130, 76, 84, 36.9, 94, 19],
      [128, 74, 80, 36.7, 96, 18],
      [134, 79, 82, 36.8, 95, 18],
      [126, 75, 78, 36.6, 97, 17],
      [131, 77, 80, 36.7, 96, 18],
    ],
    weights: [68.2, 68.9],
  },
  odette: {dailySets: [[118, 70, 78, 36.4, 97, 16]], weights: [51.2, 52.6, 54.3, 54.9, 55.4, 55.2]},
  marie: {dailySets: [[124, 72, 68, 36.6, 98, 14]], weights: [58.4]},
  youssef: {dailySets: [[116, 68, 66, 36.5, 97, 15]], weights: [72.5]},
  edith: {
    dailySets: [
      [168, 92, 74, 36.6, 97, 16],
      [154, 88, 72, 36.5, 96, 16],
    ],
    weights: [61],
  },
  giulia: {dailySets: [], weights: [66.3]},
};

export const DEMO_NOTES: DemoNote[] = [
  {
    resident: 'marcel',
    author: 'nurse',
    hoursAgo: 0.4,
    noteKind: 'observation',
    body: 'Short of breath after dressing, with a loose cough. Sitting upright. Doctor called.',
  },
  {
    resident: 'marcel',
    author: 'care',
    hoursAgo: 2,
    noteKind: 'care',
    body: 'Ate about half. Drank when prompted.',
  },
  {
    resident: 'marcel',
    author: 'doctor',
    hoursAgo: 20,
    noteKind: 'clinical',
    body: 'A few crackles at the right base, no fever. Full set of vitals twice a day. Call me if SpO₂ falls below 92%.',
  },
  {
    resident: 'fatima',
    author: 'care',
    hoursAgo: 1.5,
    noteKind: 'care',
    body: 'Ate the whole meal. Cheerful and chatty.',
  },
  {
    resident: 'fatima',
    author: 'doctor',
    hoursAgo: 68,
    noteKind: 'clinical',
    body: 'Ankles less swollen. Continue furosemide and check kidney function in two weeks.',
  },
  {
    resident: 'odette',
    author: 'care',
    hoursAgo: 1,
    noteKind: 'observation',
    isEscalated: true,
    body: 'Found sitting on the floor beside her bed. No visible injury.',
  },
  {
    resident: 'youssef',
    author: 'secondNurse',
    hoursAgo: 5,
    noteKind: 'care',
    body: 'Woke several times.',
  },
];
