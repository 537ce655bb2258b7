export * from './axis';
export * from './bars';
export * from './extremes';
export * from './frame';
export * from './line';
export * from './status';
