import { billing, type BillingResult } from '@/integrations/billing';

import { adsRemoved } from './adsRemoved';

export type PurchaseOutcome = 'OWNED' | 'NOT_OWNED' | Exclude<BillingResult, 'COMPLETED'>;

/** The one place that removes the ads, and only once the store says that the product is owned. Never rejects. */
async function settle(request: () => Promise<BillingResult>): Promise<PurchaseOutcome> {
  try {
    const result = await request();
    if (result !== 'COMPLETED') return result;
    if (!(await billing.isOwned())) return 'NOT_OWNED';
    await adsRemoved.set(true);
    return 'OWNED';
  } catch {
    return 'FAILED';
  }
}

export function buyRemoveAds(): Promise<PurchaseOutcome> {
  return settle(() => billing.buyRemoveAds());
}

export function restorePurchase(): Promise<PurchaseOutcome> {
  return settle(() => billing.restore());
}
