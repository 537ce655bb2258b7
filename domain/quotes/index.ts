export * from './bars';
export * from './carried';
export * from './guards';
export * from './settling';
export * from './venues';
