import type { RelayPlugin } from '../context';

export const widgetRoute: RelayPlugin = async () => {};
