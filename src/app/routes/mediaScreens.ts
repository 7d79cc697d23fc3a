import type {MediaRoutes} from '../../features/navigation/mediaRoutes';
import {AddPhotoScreen} from '../../screens/photos/AddPhotoScreen';
import {ProfilePhotoScreen} from '../../screens/photos/ProfilePhotoScreen';
import {AddResultScreen} from '../../screens/results/AddResultScreen';
import {ResultScreen} from '../../screens/results/ResultScreen';
import type {ScreenTable} from './screenTable';

export const MEDIA_SCREENS: ScreenTable<MediaRoutes> = {
  AddPhoto: {
    component: AddPhotoScreen,
    path: 'residents/:residentId/add-photo',
    right: 'uploadPhotos',
  },
  ProfilePhoto: {
    component: ProfilePhotoScreen,
    path: 'residents/:residentId/profile-photo',
    right: 'editResidents',
  },
  AddResult: {
    component: AddResultScreen,
    path: 'residents/:residentId/add-result',
    right: 'uploadResults',
  },
  Result: {component: ResultScreen, path: 'results/:resultId', right: 'readSharedResults'},
};
