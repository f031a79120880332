import type { Billing } from '../types/billing';

export const billing: Billing = {};
