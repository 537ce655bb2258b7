export * from './basis';
export * from './levels';
export * from './zones';
