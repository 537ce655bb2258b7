export * from './clock';
export * from './relay';
export * from './source';
