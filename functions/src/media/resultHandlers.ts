import {Refusal} from '../../../domain/calls/refusal';
import {shareResultCall, withdrawResultCall} from '../../../domain/results/calls';
import {RESULT_FILES} from '../../../domain/results/resultFile';
import {canWithdrawResult, WITHDRAWN_RESULTS} from '../../../domain/results/withdrawnResult';
import {handleMemberCall} from '../calls/handler';
import {requireDocument} from '../store/operation';

export const shareResult = handleMemberCall(
  shareResultCall,
  async ({resultId, sharedWithFamily}, context) => {
    const result = await requireDocument(context, RESULT_FILES, resultId);
    context.changes.save(RESULT_FILES, {...result, sharedWithFamily});
    return {};
  },
);

export const withdrawResult = handleMemberCall(withdrawResultCall, async ({resultId}, context) => {
  const {changes, member, now} = context;
  const result = await requireDocument(context, RESULT_FILES, resultId);
  if (!canWithdrawResult(member, result)) {
    throw new Refusal('permission-denied', 'notAllowed');
  }
  changes.remove(RESULT_FILES, resultId);
  changes.save(WITHDRAWN_RESULTS, {...result, withdrawnBy: member.id, withdrawnAt: now});
  return {};
});
