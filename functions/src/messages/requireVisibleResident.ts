import {Refusal} from '../../../domain/calls/refusal';
import {RESIDENT_CARDS} from '../../../domain/residents/resident';
import type {MemberContext} from '../calls/handler';
import {requireDocument} from '../store/operation';

/** To family, an unlinked resident reads as a missing one. A null `residentId` passes. */
export const requireVisibleResident = async (
  context: MemberContext,
  residentId: string | null,
): Promise<void> => {
  if (residentId === null) {
    return;
  }
  const {role, residentIds} = context.member;
  if (role === 'family' && !residentIds.includes(residentId)) {
    throw new Refusal('permission-denied', 'notFound');
  }
  await requireDocument(context, RESIDENT_CARDS, residentId);
};
