export * from './moves';
export * from './threshold';
