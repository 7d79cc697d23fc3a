import type {MediaMime} from '../media/mediaFile';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {LocalDate} from '../time/localDate';

export const RESULT_KINDS = ['lab', 'imaging'] as const;

export type ResultKind = (typeof RESULT_KINDS)[number];

/** Written by its uploader, except `sharedWithFamily`. Its id is the `fileId` in `fileKey`. */
export type ResultFile = FacilityDocument & {
  residentId: string;
  kind: ResultKind;
  title: string;
  resultDate: LocalDate;
  fileKey: string;
  mime: MediaMime;
  uploadedBy: string;
  sharedWithFamily: boolean;
  createdAt: Date;
};

export const RESULT_FILES = defineCollection<ResultFile>('resultFiles', {
  fields: ['title', 'resultDate', 'sharedWithFamily'],
  getLabel: result => result.title,
});
