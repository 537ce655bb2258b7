import { SECOND } from '@/domain/time';

import type { Runtime } from '../runtime';
import type { Listing } from '../stocks/listing';

export function startListingRenewal({ every }: Runtime, listing: Listing): void {
  every('listing', SECOND, () => listing.refresh());
}
