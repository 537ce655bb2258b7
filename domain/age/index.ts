export * from './figures';
export * from './hours';
export * from './policy';
export * from './stillness';
