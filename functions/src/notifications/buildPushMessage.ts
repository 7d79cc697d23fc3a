import {createHash} from 'node:crypto';

import type {TokenMessage} from 'firebase-admin/messaging';

import type {DeviceToken} from '../../../domain/notifications/deviceToken';
import {LINK_PREFIX, type PushCategory} from '../../../domain/notifications/notification';
import {PUSH_TEXTS} from './pushTexts';

export type PushSubject = {
  category: PushCategory;
  /** The link path of the screen that a tap opens. It may hold opaque ids only. */
  path: string;
};

export const buildPushMessage = (
  {token, language}: Pick<DeviceToken, 'token' | 'language'>,
  {category, path}: PushSubject,
): TokenMessage => {
  // A newer push for the same screen replaces the older one. APNs allows this id 64 bytes.
  const collapseId = createHash('sha256').update(path).digest('base64url');
  return {
    token,
    notification: PUSH_TEXTS[language][category],
    data: {category, link: LINK_PREFIX + path},
    android: {
      priority: 'high',
      notification: {channelId: category, tag: collapseId, defaultSound: true},
    },
    apns: {
      headers: {'apns-collapse-id': collapseId},
      payload: {aps: {sound: 'default', threadId: category}},
    },
  };
};
