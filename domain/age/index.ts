export * from './figures';
export * from './hours';
export * from './policy';
