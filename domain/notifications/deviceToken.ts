import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Language} from '../text/language';

/** One signed-in device of a member. Only that member writes it. */
export type DeviceToken = FacilityDocument & {
  memberId: string;
  /** The device's Firebase Cloud Messaging registration token. */
  token: string;
  /** The language chosen on this device. */
  language: Language;
};

export const DEVICE_TOKENS = defineCollection<DeviceToken>('deviceTokens');

export const getDeviceTokenId = ({
  memberId,
  token,
}: Pick<DeviceToken, 'memberId' | 'token'>): string => `${memberId}_${token}`;
