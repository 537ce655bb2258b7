export { codesIn } from './codes';
export * from './find';
export * from './pasted';
export { indexListing, type SearchIndex } from './searchIndex';
