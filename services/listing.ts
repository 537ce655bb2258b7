export function startListingUpdates(): void {}
