import {buffer} from 'node:stream/consumers';

import {TAB_SETTINGS} from '../../dev/browser/tabSettings';
import {renderPicture} from '../../dev/demo/demoFiles';
import {CAKE, GARDEN} from '../../dev/demo/demoPictures';
import {openMediaStore, uploadPhoto} from '../../dev/media/directUploads';
import {PHOTOS} from '../../domain/photos/photo';
import {clickButton, clickTab, fillField, getButton, getText} from './support/device';
import {expect, test} from './support/fixtures';
import {createCameraJpeg, getThumbnail, pickFile, readImage, setTabSetting} from './support/media';

const addPhoto = async (home, caption, {picture = GARDEN, uploader = home.care} = {}) => {
  const file = await renderPicture(picture, 400);
  const upload = {uploader, residentId: home.residentId, file};
  return {...(await uploadPhoto(home.server, upload, caption)), bytes: Buffer.from(file.bytes)};
};

const getAlbumPath = home => `/residents/${home.residentId}?tab=photos`;

const confirmRemoval = async page => {
  await clickButton(page, 'Remove photo');
  await clickButton(page.getByRole('dialog', {name: 'Remove this photo?'}), 'Remove photo');
  await expect(getText(page, 'Photo removed')).toBeVisible();
};

test('a camera photo reaches the family’s browser downscaled, upright and without location', async ({
  openDevice,
  home,
}) => {
  const family = await openDevice(home.family);
  const care = await openDevice(home.care, {path: getAlbumPath(home)});
  await clickButton(care, 'Add a photo');
  await pickFile(care, 'Take a photo', await createCameraJpeg(care, {width: 3000, height: 1500}));
  await fillField(care, 'Caption', 'Tea in the garden');

  await clickButton(care, 'Add to album');

  const {bytes, width, height} = await readImage(getThumbnail(family, 'Tea in the garden'));
  expect({width, height}).toEqual({width: 1024, height: 2048});
  expect(bytes.includes('Exif')).toBe(false);
});

test('acceptance check 10: the saved bytes are the photo on screen', async ({
  openDevice,
  home,
  setClock,
}) => {
  const cake = await addPhoto(home, 'Birthday cake', {picture: CAKE});
  setClock('08:00');
  await addPhoto(home, 'In the garden');
  const page = await openDevice(home.family);
  await clickTab(page, 'Photos');
  await getThumbnail(page, 'In the garden').click();
  await clickButton(page, 'Next photo');

  const downloading = page.waitForEvent('download');
  await clickButton(page, 'Save to my photos');

  const savedBytes = await buffer(await (await downloading).createReadStream());
  expect(savedBytes.equals(cake.bytes)).toBe(true);
  await expect(getText(page, 'Saved to your photos')).toBeVisible();
});

test('a denied photo library is explained, and saving works once settings allow it', async ({
  openDevice,
  home,
}) => {
  await addPhoto(home, 'In the garden');
  const page = await openDevice(home.family);
  await setTabSetting(page, TAB_SETTINGS.deniedPermissions, 'photoLibrary');
  await getThumbnail(page, 'In the garden').click();
  await clickButton(page, 'Save to my photos');
  await expect(page.getByRole('alert')).toContainText('The photo was not saved');

  page.once('dialog', dialog => dialog.accept());
  await clickButton(page, 'Open settings');
  await clickButton(page, 'Save to my photos');

  await expect(getText(page, 'Saved to your photos')).toBeVisible();
});

test('an upload that fails at either step is retried into exactly one photo', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.care, {path: getAlbumPath(home)});
  await clickButton(page, 'Add a photo');
  await pickFile(page, 'Choose from library', await renderPicture(GARDEN, 400));
  await fillField(page, 'Caption', 'In the garden');

  await test.step('the file does not reach the store', async () => {
    await page.route('**/media/file?*', route => route.abort(), {times: 1});
    await clickButton(page, 'Add to album');
    await expect(page.getByRole('alert')).toContainText('Check the connection');
    expect(await home.listDocuments(PHOTOS)).toEqual([]);
  });

  await test.step('the document is written but the response is lost', async () => {
    await page.route(/documents:commit/, route => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await clickButton(page, 'Add to album');
    await expect.poll(() => home.listDocuments(PHOTOS)).toHaveLength(1);
  });

  await clickButton(page, 'Add to album');

  expect(await readImage(getThumbnail(page, 'In the garden'))).toMatchObject({width: 400});
  expect(await home.listDocuments(PHOTOS)).toHaveLength(1);
});

test('an uploader can remove their own photo and no other', async ({openDevice, home}) => {
  await addPhoto(home, 'Own photo');
  await addPhoto(home, 'Other photo', {uploader: home.nurse});
  const page = await openDevice(home.care, {path: getAlbumPath(home)});
  await getThumbnail(page, 'Own photo').click();

  await confirmRemoval(page);

  expect(await home.listDocuments(PHOTOS)).toMatchObject([{caption: 'Other photo'}]);
  await getThumbnail(page, 'Other photo').click();
  await expect(getText(page, 'Amina Diallo')).toBeVisible();
  await expect(getButton(page, 'Remove photo')).toHaveCount(0);
});

test('an admin withdraws another’s photo together with its file', async ({openDevice, home}) => {
  const {fileKey} = await addPhoto(home, 'In the garden');
  const page = await openDevice(home.admin, {path: getAlbumPath(home)});
  await getThumbnail(page, 'In the garden').click();

  await confirmRemoval(page);

  await expect(getText(page, 'No photos yet')).toBeVisible();
  const uploaderStore = await openMediaStore(home.care);
  await expect(uploaderStore.getUrl(fileKey)).rejects.toThrow('notFound');
});

test('with the camera denied, a profile photo is set from the library', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.nurse, {path: `/residents/${home.residentId}`});
  await setTabSetting(page, TAB_SETTINGS.deniedPermissions, 'camera');
  await clickButton(page, 'Add a profile photo');
  await clickButton(page, 'Take a photo');
  await expect(page.getByRole('alert')).toContainText(
    /not allowed to use the camera.*Open settings/,
  );

  await pickFile(page, 'Choose from library', await renderPicture(GARDEN));
  await clickButton(page, 'Save');

  await expect(getButton(page, 'Change profile photo')).toBeVisible();
  expect(await readImage(page)).toMatchObject({width: 512});
});

test('without a media store, the admin gets the reason and no upload control', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.admin, {path: getAlbumPath(home)});
  await expect(getButton(page, 'Add a photo')).toBeVisible();

  await setTabSetting(page, TAB_SETTINGS.isMediaStoreMissing, 'true');
  await page.reload();

  await expect(getText(page, 'set up without file storage')).toBeVisible();
  await expect(getButton(page, 'Add a photo')).toHaveCount(0);
});
