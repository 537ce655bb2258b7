export * from './calendar';
export * from './sessions';
