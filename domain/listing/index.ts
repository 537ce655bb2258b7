export * from './aliases';
export * from './table';
