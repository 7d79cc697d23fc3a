import type {z} from 'zod';

import type {savePrescriptionCall} from '../../domain/prescriptions/calls';
import type {DemoResidentKey} from './demoResidents';

type Order = z.input<typeof savePrescriptionCall.input>;

type DemoOrder = Pick<Order, 'drug' | 'strength' | 'slots'> & Partial<Order>;

/** An order is one tablet by mouth unless it says otherwise. */
export const DEMO_ORDERS: Record<DemoResidentKey, DemoOrder[]> = {
  fatima: [
    {drug: 'Amlodipine', strength: '5 mg', slots: ['morning']},
    {drug: 'Furosemide', strength: '40 mg', slots: ['morning', 'afternoon']},
    {
      drug: 'Metformin',
      strength: '500 mg',
      slots: ['morning', 'afternoon', 'evening'],
      instructions: 'With food',
    },
    {drug: 'Atorvastatin', strength: '20 mg', slots: ['evening']},
  ],
  marcel: [
    {drug: 'Bisoprolol', strength: '2.5 mg', slots: ['morning']},
    {drug: 'Apixaban', strength: '2.5 mg', slots: ['morning', 'evening']},
    {
      drug: 'Tiotropium',
      strength: '2.5 µg',
      dose: '2 puffs',
      route: 'inhaled',
      slots: ['afternoon'],
    },
  ],
  odette: [
    {
      drug: 'Levothyroxine',
      strength: '50 µg',
      slots: ['morning'],
      instructions: 'Before breakfast',
    },
    {drug: 'Donepezil', strength: '10 mg', slots: ['evening']},
  ],
  marie: [
    {drug: 'Methotrexate', strength: '10 mg', slots: ['morning'], weekdays: [1]},
    {drug: 'Omeprazole', strength: '20 mg', dose: '1 capsule', slots: ['morning']},
    {
      drug: 'Paracetamol',
      strength: '500 mg',
      dose: '2 tablets',
      slots: ['morning', 'afternoon', 'evening'],
    },
  ],
  youssef: [
    // Every three hours, so that a dose can be given on time at any time of day.
    {
      drug: 'Levodopa',
      strength: '100 mg',
      slots: ['custom'],
      customTimes: ['01:00', '04:00', '07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
    },
    {drug: 'Macrogol', strength: '10 g', dose: '1 sachet', slots: ['morning']},
  ],
  edith: [
    {drug: 'Clopidogrel', strength: '75 mg', slots: ['morning']},
    {drug: 'Ramipril', strength: '2.5 mg', slots: ['morning', 'evening']},
    {drug: 'Latanoprost', strength: '50 µg/mL', dose: '1 drop', route: 'eye', slots: ['evening']},
  ],
  giulia: [{drug: 'Sertraline', strength: '50 mg', slots: ['morning']}],
};
