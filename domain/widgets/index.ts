export * from './choice';
export * from './text';
export * from './timing';
