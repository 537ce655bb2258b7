export * from './clusters';
export * from './links';
export * from './mentions';
export * from './stories';
export { tidyTitle, titleTokens } from './titles';
