export * from './fields';
export * from './news';
export * from './overview';
export * from './series';
export * from './stocks';
export * from './transport';
