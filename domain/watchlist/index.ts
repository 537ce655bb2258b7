export * from './items';
export * from './views';
