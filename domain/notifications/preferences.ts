import {defineCollection, type FacilityDocument} from '../store/collection';
import type {NotificationCategory} from './notification';

/** A member's notification toggles, under their member id. Only they write it. */
export type Preferences = FacilityDocument & {memberId: string} & {
  [Category in NotificationCategory]?: boolean;
};

export const PREFERENCES = defineCollection<Preferences>('preferences');

/** A category is on until the member turns it off. */
export const isCategoryEnabled = (
  preferences: Preferences | null,
  category: NotificationCategory,
): boolean => preferences?.[category] ?? true;
