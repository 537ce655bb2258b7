import * as z from 'zod/mini';

import type { Language } from '@/domain/contract';
import { privacyMessages } from '@/locales/privacy';

import type { RelayPlugin } from '../context';
import { languageParameter } from './language';

function pageIn(language: Language): string {
  const { title, paragraphs } = privacyMessages[language];
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${title}</title>
<main style="max-width: 40em; margin: auto; padding: 0 0.5em; font: 1em/1.6 system-ui, sans-serif">
<h1>${title}</h1>
${paragraphs.map((text) => `<p>${text}</p>`).join('\n')}
</main>
</html>`;
}

export const privacyRoute: RelayPlugin = async (app) => {
  const schema = { summary: 'The privacy policy, as a page', querystring: z.object({ lang: languageParameter }) };
  app.get('/privacy', { schema }, ({ query }, reply) =>
    reply.type('text/html; charset=utf-8').send(pageIn(query.lang)),
  );
};
