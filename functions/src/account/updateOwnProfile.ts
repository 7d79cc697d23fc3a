import {updateOwnProfileCall} from '../../../domain/account/calls';
import {MEMBERS} from '../../../domain/members/member';
import {handleMemberCall} from '../calls/handler';
import {writeMember} from '../members/writeMember';
import {requireDocument} from '../store/operation';

export const updateOwnProfile = handleMemberCall(updateOwnProfileCall, async (input, context) => {
  // Read within the operation, so that the commit cannot undo a concurrent change of role.
  const member = await requireDocument(context, MEMBERS, context.member.id);
  await writeMember(context, {
    ...member,
    displayName: input.displayName ?? member.displayName,
    language: input.language ?? member.language,
  });
  return {};
});
