export * from './burnIn';
export * from './nextOpening';
export * from './yearRange';
