import {z} from 'zod';

import {defineAccountCall, defineMemberCall} from '../calls/call';
import {emptyObject, nameField} from '../calls/fields';
import {LANGUAGES} from '../text/language';

/** Changes the caller's own name or language. */
export const updateOwnProfileCall = defineMemberCall({
  name: 'updateOwnProfile',
  right: 'useApp',
  input: z.object({displayName: nameField.optional(), language: z.enum(LANGUAGES).optional()}),
  output: emptyObject,
});

/** Deletes the caller's login. Their name stays on what they recorded. */
export const deleteAccountCall = defineAccountCall({
  name: 'deleteAccount',
  input: emptyObject,
  output: emptyObject,
});
