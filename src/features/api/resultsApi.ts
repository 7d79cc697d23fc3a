import {queryResults, querySharedResults} from '../../../domain/results/queries';
import {RESULT_FILES, type ResultFile} from '../../../domain/results/resultFile';
import {useServices} from '../../shared/ports/services';
import type {MediaUpload} from '../media/uploadMedia';
import {useHasRight, useMember} from '../session/useSession';
import {type LiveData, type LivePages, useLiveDocument, useLivePages} from './live/useLive';
import {createOwnDocument} from './ownDocuments';

type ResultDetails = Pick<ResultFile, 'title' | 'kind' | 'resultDate'>;

/** The resident's results that the member may read: for family, only the shared ones. */
export const useResults = (residentId: string, pageSize?: number): LivePages<ResultFile> => {
  const scope = {facilityId: useMember().facilityId, residentId};
  const query = useHasRight('readResults') ? queryResults(scope) : querySharedResults(scope);
  return useLivePages(query, pageSize);
};

/** The rules refuse a result that was withdrawn or unshared, so an error yields null. */
export const useResult = (resultId: string): LiveData<ResultFile | null> => {
  const source = useLiveDocument(RESULT_FILES, resultId);
  return source.hasError ? {...source, data: null, hasError: false} : source;
};

export const useCreateResult = (residentId: string) => {
  const {firestore} = useServices().backend;
  const member = useMember();
  return (upload: MediaUpload, {title, kind, resultDate}: ResultDetails): Promise<void> =>
    createOwnDocument(firestore, RESULT_FILES, {
      id: upload.fileId,
      facilityId: member.facilityId,
      residentId,
      kind,
      title: title.trim(),
      resultDate,
      fileKey: upload.key,
      mime: upload.mime,
      uploadedBy: member.id,
      sharedWithFamily: false,
    });
};
