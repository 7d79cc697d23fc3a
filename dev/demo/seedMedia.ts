import {MAX_PROFILE_PHOTO_EDGE_PIXELS} from '../../domain/media/mediaFile';
import {shareResultCall} from '../../domain/results/calls';
import {addMilliseconds, HOUR_MS} from '../../domain/time/duration';
import {getLocalDate} from '../../domain/time/zone';
import {uploadPhoto, uploadProfilePhoto, uploadResult} from '../media/directUploads';
import {renderLabReport, renderPicture} from './demoFiles';
import {DEMO_TIMEZONE, type DemoHome} from './demoHome';
import * as pictures from './demoPictures';
import {DEMO_RESIDENTS} from './demoResidents';

const PORTRAITS = [
  {
    resident: 'fatima',
    picture: pictures.drawPortrait({skin: '#D9A57C', hair: '#2F8F83', clothes: '#6F42C8'}, 216),
  },
  {
    resident: 'odette',
    picture: pictures.drawPortrait({skin: '#F3CDB4', hair: '#C3C3D0', clothes: '#B5583C'}, 150),
  },
] as const;

const ALBUM = [
  {resident: 'fatima', hoursAgo: 18, picture: pictures.MINT_TEA, caption: 'Mint tea, made her way'},
  {resident: 'fatima', hoursAgo: 47, picture: pictures.GARDEN, caption: 'Her favourite bench'},
  {resident: 'fatima', hoursAgo: 115, picture: pictures.BOUQUET, caption: 'Your flowers arrived'},
  {
    resident: 'fatima',
    hoursAgo: 211,
    picture: pictures.SAILING_BOAT,
    caption: 'From the art class',
  },
  {resident: 'fatima', hoursAgo: 378, picture: pictures.CAKE, caption: null},
  {resident: 'marcel', hoursAgo: 43, picture: pictures.GARDEN, caption: 'A walk in the garden'},
] as const;

const RESULTS = [
  {
    resident: 'fatima',
    hoursAgo: 144,
    kind: 'lab',
    title: 'Diabetes and kidney check',
    isShared: true,
    renderFile: () =>
      renderLabReport('Diabetes and kidney check', DEMO_RESIDENTS.fatima.fullName, [
        ['HbA1c', '7.2 %', 'below 8.0'],
        ['Creatinine', '82 µmol/L', '45 to 90'],
        ['Potassium', '4.1 mmol/L', '3.5 to 5.0'],
        ['Sodium', '139 mmol/L', '135 to 145'],
      ]),
  },
  {
    resident: 'fatima',
    hoursAgo: 480,
    kind: 'imaging',
    title: 'Chest X-ray',
    isShared: false,
    renderFile: () => renderPicture(pictures.CHEST_X_RAY),
  },
  {
    resident: 'marcel',
    hoursAgo: 1,
    kind: 'lab',
    title: 'INR and blood count',
    isShared: false,
    renderFile: () =>
      renderLabReport('INR and blood count', DEMO_RESIDENTS.marcel.fullName, [
        ['INR', '2.6', '2.0 to 3.0'],
        ['Haemoglobin', '134 g/L', '130 to 170'],
        ['CRP', '38 mg/L', 'below 5'],
      ]),
  },
] as const;

export const seedMedia = async ({server, now, members, residentIds}: DemoHome): Promise<void> => {
  const setHoursAgo = (hours: number) => server.setNow(addMilliseconds(now, -hours * HOUR_MS));

  for (const {resident, picture} of PORTRAITS) {
    const file = await renderPicture(picture, MAX_PROFILE_PHOTO_EDGE_PIXELS);
    const residentId = residentIds[resident];
    await uploadProfilePhoto(server, {uploader: members.nurse, residentId, file});
  }

  for (const {resident, hoursAgo, picture, caption} of ALBUM) {
    setHoursAgo(hoursAgo);
    const file = await renderPicture(picture);
    const residentId = residentIds[resident];
    await uploadPhoto(server, {uploader: members.care, residentId, file}, caption);
  }

  for (const {resident, hoursAgo, kind, title, isShared, renderFile} of RESULTS) {
    setHoursAgo(hoursAgo);
    const result = await uploadResult(
      server,
      {uploader: members.nurse, residentId: residentIds[resident], file: await renderFile()},
      {kind, title, resultDate: getLocalDate(server.getNow(), DEMO_TIMEZONE)},
    );
    if (isShared) {
      await server.call(members.admin, shareResultCall, {
        resultId: result.id,
        sharedWithFamily: true,
      });
    }
  }
};
