export * from './aliases';
export * from './renewal';
export * from './table';
