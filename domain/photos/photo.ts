import {defineCollection, type FacilityDocument} from '../store/collection';

export const MAX_CAPTION_LENGTH = 300;

/** Written by its uploader. Its id is the `fileId` in `fileKey`. */
export type Photo = FacilityDocument & {
  residentId: string;
  fileKey: string;
  caption: string | null;
  uploadedBy: string;
  createdAt: Date;
};

export const PHOTOS = defineCollection<Photo>('photos', {
  fields: ['caption', 'createdAt'],
  getLabel: photo => photo.caption ?? '',
});
