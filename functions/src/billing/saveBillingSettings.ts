import {BILLING_SETTINGS} from '../../../domain/billing/billingSettings';
import {saveBillingSettingsCall} from '../../../domain/billing/calls';
import {handleMemberCall} from '../calls/handler';

export const saveBillingSettings = handleMemberCall(
  saveBillingSettingsCall,
  async (input, {changes, facility}) => {
    // The read gives the audit event its earlier values.
    await changes.get(BILLING_SETTINGS, facility.id);
    changes.save(BILLING_SETTINGS, {...input, id: facility.id, facilityId: facility.id});
    return {};
  },
);
