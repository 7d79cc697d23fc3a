import {hasRight, type Right} from '../../domain/access/rights';
import type {MediaKeyParts, ResidentMediaScope} from '../../domain/media/mediaKey';
import type {Member} from '../../domain/members/member';
import {CONVERSATIONS} from '../../domain/messages/conversation';
import {PHOTOS} from '../../domain/photos/photo';
import {RESIDENTS} from '../../domain/residents/resident';
import {RESULT_FILES} from '../../domain/results/resultFile';
import {WITHDRAWN_RESULTS} from '../../domain/results/withdrawnResult';
import type {ChangeSet} from '../../functions/src/store/changeSet';

export type MediaAction = 'read' | 'put' | 'remove';

type MediaAccess = Record<MediaAction, boolean>;

type AccessRequest = {
  member: Member;
  /** True if the member stored the file, or nobody has yet. */
  isOwner: boolean;
  reads: Pick<ChangeSet, 'get'>;
};

const NO_ACCESS: MediaAccess = {read: false, put: false, remove: false};

const getResidentFileAccess = async (
  {residentId, kind, fileId}: ResidentMediaScope & {fileId: string},
  {member, isOwner, reads}: AccessRequest,
): Promise<MediaAccess> => {
  const resident = await reads.get(RESIDENTS, residentId);
  const isFamily = member.role === 'family';
  if (
    resident?.facilityId !== member.facilityId ||
    (isFamily && !member.residentIds.includes(residentId))
  ) {
    return NO_ACCESS;
  }
  const isAllowed = (right: Right): boolean => hasRight(member.role, right);
  const isWritable = isOwner && resident.status === 'active';

  switch (kind) {
    case 'profile':
      return {
        read: true,
        put: isWritable && isAllowed('editResidents'),
        remove: isAllowed('editResidents') && !resident.photoKey?.includes(fileId),
      };
    case 'photo': {
      const isUploader = isOwner && isAllowed('uploadPhotos');
      const isInAlbum = (await reads.get(PHOTOS, fileId))?.residentId === residentId;
      return {
        read: isUploader || (isInAlbum && isAllowed('readPhotos')),
        put: isUploader && isWritable,
        remove: isUploader || isAllowed('withdrawPhotos'),
      };
    }
    case 'result': {
      const isUploader = isOwner && isAllowed('uploadResults');
      const result = await reads.get(RESULT_FILES, fileId);
      if (!result && (await reads.get(WITHDRAWN_RESULTS, fileId))) {
        return NO_ACCESS;
      }
      const isShared = result?.residentId === residentId && result.sharedWithFamily;
      return {
        read: isAllowed(isShared ? 'readSharedResults' : 'readResults'),
        put: isUploader && isWritable,
        remove: isUploader && result === null,
      };
    }
  }
};

/** Decides what an active member may do with a key. docs/media.md has the same table. */
export const getMediaAccess = async (
  key: MediaKeyParts,
  request: AccessRequest,
): Promise<MediaAccess> => {
  const {member, isOwner, reads} = request;
  if (key.facilityId !== member.facilityId) {
    return NO_ACCESS;
  }
  if ('residentId' in key) {
    return getResidentFileAccess(key, request);
  }
  const conversation = await reads.get(CONVERSATIONS, key.conversationId);
  return conversation?.memberIds.includes(member.id)
    ? {read: true, put: isOwner, remove: isOwner}
    : NO_ACCESS;
};
