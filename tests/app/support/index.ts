export * from './app';
export * from './device';
