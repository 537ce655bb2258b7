import { createLocalBilling } from './local';
import type { Billing } from './types';

export type * from './types';

export const billing: Billing = createLocalBilling();
