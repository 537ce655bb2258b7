export type BillingResult = 'COMPLETED' | 'CANCELLED' | 'FAILED';

/** The app store's billing, for the one thing that is sold. */
export interface Billing {
  buyRemoveAds(): Promise<BillingResult>;
  /** Completes also when the account has nothing to restore. */
  restore(): Promise<BillingResult>;
  /** Whether the store has confirmed the purchase to this run of the app. */
  isOwned(): Promise<boolean>;
}
