export * from './text';
export * from './timing';
