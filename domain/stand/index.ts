export * from './burnIn';
export * from './nextOpening';
export * from './schedule';
export * from './yearRange';
