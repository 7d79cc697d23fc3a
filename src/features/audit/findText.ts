import type {i18n} from 'i18next';

/** Looks up a `namespace:key` that is built from stored data, and so may not exist. */
export const findText = (instance: i18n, key: string): string | undefined => {
  const [namespace = '', path = ''] = key.split(':');
  const resource: unknown = instance.getResource(instance.language, namespace, path);
  return typeof resource === 'string' ? resource : undefined;
};
