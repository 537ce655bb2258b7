export * from './gauges';
export * from './score';
export * from './spreads';
