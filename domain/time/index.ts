export * from './kst';
