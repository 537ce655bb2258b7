import type { RelayPlugin } from '../context';
import { addPageHeaders } from '../http/pageHeaders';
import { privacyRoute } from '../http/privacy';

/** What the relay itself serves to a browser, with or without the web app. */
export const pages: RelayPlugin = async (app, { context }) => {
  addPageHeaders(app);
  await app.register(privacyRoute, { context });
};
