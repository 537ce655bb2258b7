import type { RelayPlugin } from '../context';

export const indices: RelayPlugin = async () => {};
