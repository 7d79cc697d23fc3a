import {useHasRight} from '../../features/session/useSession';
import {AdminBilling} from '../../widgets/billing/AdminBilling';
import {FamilyBilling} from '../../widgets/billing/FamilyBilling';

export const BillingScreen = () =>
  useHasRight('manageInvoices') ? <AdminBilling /> : <FamilyBilling />;
