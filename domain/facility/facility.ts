import {defineCollection} from '../store/collection';
import type {Currency} from './currencies';
import type {SlotTimes} from './slots';

export type Facility = {
  id: string;
  name: string;
  timezone: string;
  currency: Currency;
  slotTimes: SlotTimes;
  createdAt: Date;
};

export type FacilityTimes = Pick<Facility, 'timezone' | 'slotTimes'>;

export const FACILITIES = defineCollection<Facility>('facilities', {
  fields: ['name', 'timezone', 'currency', 'slotTimes'],
  getLabel: facility => facility.name,
});
