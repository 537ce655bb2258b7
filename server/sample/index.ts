export type { Fault } from './faults';
export { defaultListing, fullListing, SAMPLE_STOCKS } from './model/listing';
export type { Scenario } from './model/stocks';
export * from './server';
