export * from './comparison';
export * from './freshness';
export * from './heat';
