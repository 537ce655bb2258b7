import type { RelayPlugin } from '../context';

export const news: RelayPlugin = async () => {};
