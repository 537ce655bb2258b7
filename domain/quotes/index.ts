export * from './carried';
export * from './settling';
export * from './venues';
