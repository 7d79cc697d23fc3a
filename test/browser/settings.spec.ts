import {DEMO_PASSWORD} from '../../dev/demo/logins';
import {createEmail} from '../support/testHome';
import {clickButton, fillField, getText} from './support/device';
import {expect, test} from './support/fixtures';
import {signInThroughForm} from './support/signIn';

test('a member changes their name', async ({openDevice, home}) => {
  const page = await openDevice(home.care, {path: '/me'});

  await clickButton(page, 'Change my name');
  await fillField(page, 'Your name', 'Tomás Silva');
  await clickButton(page, 'Save');

  await expect(getText(page, 'Tomás Silva')).toBeVisible();
});

test('a password changes only with the current one', async ({openDevice, home}) => {
  const page = await openDevice(home.general, {path: '/me'});
  await clickButton(page, 'Change my password');
  await fillField(page, 'Current password', 'not-the-password');
  await fillField(page, 'New password', 'a-new-password');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This password is not right.');

  await fillField(page, 'Current password', DEMO_PASSWORD);
  await clickButton(page, 'Save');
  await expect(getText(page, 'Password changed')).toBeVisible();

  await clickButton(page, 'Sign out');
  await signInThroughForm(page, home.general, 'a-new-password');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

const deleteOwnAccount = async page => {
  await clickButton(page, 'Delete my account');
  await fillField(page, 'Password', DEMO_PASSWORD);
  await clickButton(page, 'Delete for good');
};

test('an account without a home can be deleted', async ({openDevice, server}) => {
  const page = await openDevice(await server.createAccount(createEmail()));

  await deleteOwnAccount(page);

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({openDevice, home}) => {
  const page = await openDevice(home.family, {path: '/me'});

  await deleteOwnAccount(page);
  await expect(getText(page, 'Your account has been deleted')).toBeVisible();

  await signInThroughForm(page, home.family);
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is not right.');
});
