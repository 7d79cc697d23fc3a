import type {News2Trigger} from './news2';
import type {Measurement} from './vitalReading';
import type {WeightLoss} from './weightLoss';

export type VitalAlertContent =
  | {kind: 'abnormalVital'; details: Measurement & {takenAt: Date}}
  | {kind: 'news2'; details: {total: number | null; trigger: News2Trigger; takenAt: Date}}
  | {kind: 'weightLoss'; details: WeightLoss};
