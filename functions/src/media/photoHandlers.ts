import {Refusal} from '../../../domain/calls/refusal';
import {parseMediaKey} from '../../../domain/media/mediaKey';
import {setResidentPhotoCall, withdrawPhotoCall} from '../../../domain/photos/calls';
import {PHOTOS} from '../../../domain/photos/photo';
import {type Resident, RESIDENTS} from '../../../domain/residents/resident';
import {handleMemberCall} from '../calls/handler';
import {requireActiveResident} from '../residents/requireActiveResident';
import {writeResident} from '../residents/writeResident';
import {requireDocument} from '../store/operation';

const isProfileKeyOf = (resident: Resident, key: string): boolean => {
  const parts = parseMediaKey(key);
  return (
    parts?.kind === 'profile' &&
    parts.facilityId === resident.facilityId &&
    parts.residentId === resident.id
  );
};

/** Leaves `revision` unchanged, because a new photo does not conflict with a profile edit. */
export const setResidentPhoto = handleMemberCall(
  setResidentPhotoCall,
  async ({residentId, photoKey}, context) => {
    const resident = await requireDocument(context, RESIDENTS, residentId);
    requireActiveResident(resident);
    if (photoKey !== null && !isProfileKeyOf(resident, photoKey)) {
      throw new Refusal('invalid-argument', 'invalid', {field: 'photoKey'});
    }
    await writeResident(context, {...resident, photoKey});
    return {};
  },
);

export const withdrawPhoto = handleMemberCall(withdrawPhotoCall, async ({photoId}, context) => {
  await requireDocument(context, PHOTOS, photoId);
  context.changes.remove(PHOTOS, photoId);
  return {};
});
