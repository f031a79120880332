// A browser has no App Store, so it never has Pro.
import { BillingError, noEntitlement, type Billing } from '../types/billing';

const refuse = (): Promise<never> =>
  Promise.reject(new BillingError('noStore'));

export const billing: Billing = {
  getPlans: refuse,
  purchase: refuse,
  restore: refuse,
  currentEntitlement: async () => noEntitlement(Date.now()),
  signedTransaction: async () => undefined,
  listen: () => () => {},
};
