import {renderPicture} from '../../../dev/demo/demoFiles';
import {CHEST_X_RAY, GARDEN} from '../../../dev/demo/demoPictures';
import {queryResults} from '../../../domain/results/queries';
import {getThumbnail, pickFile} from '../support/media';

const CARE_TEAM = ['care', 'nurse', 'admin', 'doctor'];
const RESULT_READERS = ['nurse', 'admin', 'doctor'];

const buildResidentPath = suffix => home => `/residents/${home.residentIds.fatima}${suffix}`;

const buildResultPath = kind => async home => {
  const scope = {facilityId: home.facilityId, residentId: home.residentIds.fatima};
  const results = await home.server.list(queryResults(scope));
  return `/results/${results.find(result => result.kind === kind).id}`;
};

const openPhoto = page => getThumbnail(page, 'Her favourite bench').click();

const pickPicture = picture => async (page, t) =>
  pickFile(page, t('media:sources.library'), await renderPicture(picture));

export const MEDIA_SCREENS = [
  {name: 'photos', roles: CARE_TEAM, path: buildResidentPath('?tab=photos')},
  {name: 'photos', roles: ['family'], path: '/photos'},
  {
    name: 'photoViewer',
    roles: ['care'],
    path: buildResidentPath('?tab=photos'),
    prepare: openPhoto,
  },
  {name: 'photoViewer', roles: ['family'], path: '/photos', prepare: openPhoto},
  {
    name: 'addPhoto',
    roles: ['care'],
    path: buildResidentPath('/add-photo'),
    prepare: pickPicture(GARDEN),
  },
  {
    name: 'profilePhoto',
    roles: ['nurse'],
    path: buildResidentPath('/profile-photo'),
    prepare: (page, t) => page.getByRole('button', {name: t('close')}).click(),
  },
  {name: 'results', roles: ['admin', 'nurse', 'doctor'], path: buildResidentPath('?tab=results')},
  {name: 'addFileSheet', roles: ['nurse'], path: buildResidentPath('/add-result')},
  {
    name: 'addResult',
    roles: ['nurse'],
    path: buildResidentPath('/add-result'),
    prepare: pickPicture(CHEST_X_RAY),
  },
  {
    name: 'resultPdf',
    roles: ['family', ...RESULT_READERS],
    path: buildResultPath('lab'),
    prepare: page => page.locator('canvas[data-page-text]').waitFor(),
  },
  {name: 'resultImage', roles: ['admin', 'nurse', 'doctor'], path: buildResultPath('imaging')},
];
