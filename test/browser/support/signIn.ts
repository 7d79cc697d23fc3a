import {DEMO_PASSWORD} from '../../../dev/demo/logins';
import {clickButton, fillField} from './device';

export const signInThroughForm = async (page, {email}, password = DEMO_PASSWORD) => {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
};
