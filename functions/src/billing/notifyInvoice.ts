import type {Invoice} from '../../../domain/billing/invoice';
import {queryActiveRelatives} from '../../../domain/messages/queries';
import type {Dependencies} from '../dependencies';
import {logFailure} from '../logFailure';
import {sendPush} from '../notifications/sendPush';
import {readAll} from '../store/reads';

/** A failure is only logged, because the invoice is already issued. */
export const notifyInvoice = async (
  dependencies: Dependencies,
  {id, facilityId, residentId}: Invoice,
): Promise<void> => {
  try {
    const query = queryActiveRelatives({facilityId, residentId});
    const relatives = await readAll(dependencies.firestore, query);
    await sendPush(dependencies, {
      facilityId,
      memberIds: relatives.map(member => member.id),
      category: 'invoices',
      path: `invoices/${id}`,
    });
  } catch (error) {
    logFailure('notifyInvoice', error);
  }
};
