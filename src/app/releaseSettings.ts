import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_LINK_DOMAIN,
  FIREBASE_PROJECT_ID,
  FIREBASE_REGION,
} from '@env';

import type {BackendSettings} from '../features/api/createBackend';

const SETTINGS_BY_NAME = {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  FIREBASE_REGION,
  FIREBASE_LINK_DOMAIN,
};

export const listMissingSettings = (): string[] =>
  Object.entries(SETTINGS_BY_NAME).flatMap(([name, value]) => (value ? [] : [name]));

export const RELEASE_SETTINGS: BackendSettings = {
  firebase: {apiKey: FIREBASE_API_KEY, appId: FIREBASE_APP_ID, projectId: FIREBASE_PROJECT_ID},
  region: FIREBASE_REGION ?? '',
  linkDomain: FIREBASE_LINK_DOMAIN ?? '',
};
