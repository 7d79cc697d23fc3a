import {renderPicture} from '../../dev/demo/demoFiles';
import {GARDEN} from '../../dev/demo/demoPictures';
import {uploadPhoto, uploadResult} from '../../dev/media/directUploads';
import {shareResultCall} from '../../domain/results/calls';
import {RESULT_DETAILS} from '../support/mediaRecords';
import {clickButton, clickTab, getText} from './support/device';
import {expect, test} from './support/fixtures';
import {getThumbnail} from './support/media';

const addResidentWithPhoto = async home => {
  const residentId = await home.addResident({fullName: 'Marcel Dubreuil', room: '14'});
  const upload = {uploader: home.nurse, residentId, file: await renderPicture(GARDEN, 400)};
  await uploadPhoto(home.server, upload, 'Marcel outside');
  return upload;
};

test('acceptance check 7: no link shows family another resident or a clinical note', async ({
  openDevice,
  home,
}) => {
  const note = {kind: 'note', noteKind: 'clinical', body: 'Suspected pneumonia'};
  expect(await home.submitEntry(home.doctor, {...note, residentId: home.residentId})).toMatchObject(
    {
      outcome: 'saved',
    },
  );
  const other = await addResidentWithPhoto(home);
  const {id: resultId} = await uploadResult(home.server, other, RESULT_DETAILS);
  await home.server.call(home.admin, shareResultCall, {resultId, sharedWithFamily: true});
  const page = await openDevice(home.family);
  await expect(page.getByRole('heading', {name: 'Fatima Benaïssa'})).toBeVisible();

  for (const [path, expectedText] of [
    [`/residents/${other.residentId}`, 'No photos yet'],
    [`/residents/${home.residentId}?tab=notes`, 'No photos yet'],
    [`/photos?residentId=${other.residentId}`, 'No photos yet'],
    [`/results/${resultId}`, 'This result is not available'],
  ]) {
    await page.goto(path);
    await expect(getText(page, expectedText)).toBeVisible();
    expect(await page.content()).not.toMatch(/Marcel|pneumonia|Blood count/);
  }
});

test('a relative abroad sees a new reading in plain words and the home’s time', async ({
  openDevice,
  home,
  setClock,
}) => {
  setClock('09:40');
  const page = await openDevice(home.family, {timezoneId: 'America/Toronto'});
  await expect(getText(page, 'once they have been taken')).toBeVisible();

  await home.submitEntry(home.nurse, {
    kind: 'vital',
    residentId: home.residentId,
    type: 'spo2',
    value1: 89,
  });

  await expect(getText(page, 'Latest readings · today 09:40 home time')).toBeVisible();
  await expect(getText(page, /Oxygen.*Low, flagged for the nurses.*89 %/)).toBeVisible();
});

test('the chosen relative carries over to the photos and the care-team thread', async ({
  openDevice,
  home,
}) => {
  const {residentId} = await addResidentWithPhoto(home);
  const member = await home.addMember('family', {residentIds: [home.residentId, residentId]});
  const page = await openDevice(member);

  await clickTab(page, 'Marcel Dubreuil');

  await clickTab(page, 'Photos');
  await expect(getThumbnail(page, 'Marcel outside')).toBeVisible();
  await clickTab(page, 'Home');
  await clickButton(page, 'Message the care team');
  await expect(page).toHaveURL(new RegExp(`careTeam_${residentId}`));
});
