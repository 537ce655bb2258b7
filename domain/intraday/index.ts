export * from './line';
export * from './marks';
