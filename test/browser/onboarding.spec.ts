import {DEMO_PASSWORD} from '../../dev/demo/logins';
import {inviteMemberCall, updateMemberCall} from '../../domain/members/calls';
import {RESIDENTS} from '../../domain/residents/resident';
import {createEmail} from '../support/testHome';
import {
  chooseOption,
  clickButton,
  clickTab,
  fillField,
  getButton,
  getText,
  pickDateTime,
  selectFromList,
} from './support/device';
import {expect, test} from './support/fixtures';

const fillNewCredentials = async (page, email) => {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Choose a password', DEMO_PASSWORD);
};

const openSignInLink = async (page, email) => {
  await clickButton(page, 'Inbox');
  await getButton(page, `Sign-in link for ${email}`).first().click();
  await expect(getText(page, 'Enter the address that received this link')).toBeVisible();
  await fillNewCredentials(page, email);
  await clickButton(page, 'Continue');
};

const addResident = async page => {
  await fillField(page, 'Full name', 'Marcel Dubreuil');
  await pickDateTime(page, 'Birth date', '1938-03-01');
  await clickButton(page, 'Add resident');
};

test('acceptance check 1: a new home with one resident shows 1 resident and 0 doses', async ({
  openDevice,
}) => {
  const page = await openDevice(null);
  await clickButton(page, 'Set up a new home');
  await fillNewCredentials(page, createEmail());
  await clickButton(page, 'Create account');
  await fillField(page, 'Name of the home', 'Olive Court');
  await fillField(page, 'Your name', 'Nadia Saïd');
  await selectFromList(page, 'Time zone', 'Casablanca');
  await selectFromList(page, 'Currency', 'Moroccan');
  await clickButton(page, 'Create the home');
  await clickButton(page, 'Add your first resident');
  await addResident(page);

  await expect(getButton(page, '1 Residents')).toBeVisible();
  await expect(getButton(page, '0 Due')).toBeVisible();
});

for (const timezoneId of ['America/Montreal', 'Pacific/Auckland']) {
  test(`a birth date saved in ${timezoneId} is unchanged`, async ({openDevice, home}) => {
    const page = await openDevice(home.admin, {path: '/add-resident', timezoneId});
    await addResident(page);

    await expect
      .poll(() => home.listDocuments(RESIDENTS, {fullName: 'Marcel Dubreuil'}))
      .toMatchObject([{birthDate: '1938-03-01'}]);
  });
}

test('an invited relative joins through the link and lands on their relative', async ({
  openDevice,
  home,
}) => {
  const email = createEmail();
  const admin = await openDevice(home.admin, {path: '/members'});
  await clickButton(admin, 'Invite');
  await fillField(admin, 'E-mail', email);
  await chooseOption(admin, 'Family');
  await selectFromList(admin, 'Link a resident', 'Fatima');
  await clickButton(admin, 'Send the invitation');
  await expect(getText(admin, 'Invitation sent')).toBeVisible();

  const relative = await openDevice(null, {hasDevBar: true});
  await openSignInLink(relative, email);
  await fillField(relative, 'Your name', 'Leïla Benaïssa');
  await clickButton(relative, 'Accept the invitation');

  await expect(getText(relative, 'Fatima Benaïssa')).toBeVisible();
});

test('an unverified account sees its invitation only after opening a new link', async ({
  openDevice,
  home,
  server,
}) => {
  const email = createEmail();
  await server.call(home.admin, inviteMemberCall, {email, role: 'nurse'});
  const page = await openDevice(null, {hasDevBar: true});
  await clickButton(page, 'Create an account');
  await fillNewCredentials(page, email);
  await clickButton(page, 'Create account');
  await clickButton(page, 'Send me a new link');
  await expect(getText(page, 'We sent a link')).toBeVisible();
  await expect(getText(page, 'Cedar House')).toHaveCount(0);

  await openSignInLink(page, email);

  await expect(getText(page, 'Cedar House')).toBeVisible();
});

test('a wrong password is explained and the address is kept', async ({openDevice, home}) => {
  const page = await openDevice(null);
  await fillField(page, 'E-mail', home.nurse.email);
  await fillField(page, 'Password', 'not the password');
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is not right.');
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toHaveValue(home.nurse.email);
});

test('a password reset sends its e-mail', async ({openDevice, home}) => {
  const page = await openDevice(null, {hasDevBar: true});
  await fillField(page, 'E-mail', home.nurse.email);
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send the link');
  await expect(getText(page, 'the link is on its way')).toBeVisible();

  await clickButton(page, 'Inbox');
  await expect(getButton(page, `Password reset for ${home.nurse.email}`)).toBeVisible();
});

test('sign-in survives a restart', async ({openDevice, home}) => {
  const page = await openDevice(home.nurse);
  await clickTab(page, 'Round');
  await page.reload();

  await expect(page.getByRole('heading', {name: 'Dose round'})).toBeVisible();
});

test('a deactivated member is signed out and told why', async ({openDevice, home}) => {
  const nurse = await openDevice(home.nurse);
  await clickTab(nurse, 'Round');
  const admin = await openDevice(home.admin, {path: `/members/${home.nurse.memberId}`});
  await clickButton(admin, 'Deactivate');
  await clickButton(admin.getByRole('dialog'), 'Deactivate');

  await expect(getButton(nurse, 'Sign in')).toBeVisible();
  await expect(nurse.getByRole('alert')).toContainText('no longer has access');
});

test('a role change replaces the tabs and the data without a restart', async ({
  openDevice,
  home,
  server,
}) => {
  const page = await openDevice(home.nurse, {path: '/residents'});
  await expect(getText(page, 'Room 12')).toBeVisible();

  await server.call(home.admin, updateMemberCall, {memberId: home.nurse.memberId, role: 'general'});

  await expect(page.getByRole('tab', {name: 'Round'})).toHaveCount(0);
  await clickTab(page, 'Residents');
  await expect(getText(page, 'Fatima Benaïssa')).toBeVisible();
  await expect(page.getByText('Room 12')).toHaveCount(0);
});

test('leaving a form with typed input asks first', async ({openDevice, home}) => {
  const page = await openDevice(home.admin, {path: '/add-resident'});
  await fillField(page, 'Full name', 'Marcel');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', {name: 'Full name'})).toHaveValue('Marcel');
});
