import type {Query, ResidentScope} from '../store/query';
import {type Photo, PHOTOS} from './photo';

export const queryPhotos = ({facilityId, residentId}: ResidentScope): Query<Photo> => ({
  collection: PHOTOS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
  ],
  orderBy: [['createdAt', 'desc']],
});
