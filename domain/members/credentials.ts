import {z} from 'zod';

import {emailField} from '../calls/fields';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const newPasswordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'weakPassword')
  .max(MAX_PASSWORD_LENGTH);

export const emailSchema = z.object({email: emailField});

export const signInSchema = emailSchema.extend({password: z.string().min(1)});

export const signUpSchema = emailSchema.extend({password: newPasswordField});

export const reauthenticationSchema = z.object({currentPassword: z.string().min(1)});

export const passwordChangeSchema = reauthenticationSchema.extend({password: newPasswordField});
