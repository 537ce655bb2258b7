export * from './clock';
export * from './market';
export * from './relay';
export * from './source';
