import * as z from 'zod/mini';

import type { Language, Quote } from '@/domain/contract';
import { changesOf, WIDGET_ROWS, widgetReplySchema, type SnapshotRow } from '@/domain/widgets';
import { presentRow } from '@/presenters/snapshot';

import type { RelayPlugin } from '../context';
import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { languageParameter } from './language';
import { sendJoined } from './sendJoined';

const OPEN = Buffer.from('{"rows":[');

type FinishedRow = SnapshotRow & { json: Buffer };

export const widgetRoute: RelayPlugin = async (app, { context: { clock, listing, quotes, settings } }) => {
  const schema = {
    summary: 'Finished text for the iOS widget; a stock with no quote is left out, so the widget keeps its last one',
    querystring: z.object({
      codes: codesParameter(WIDGET_ROWS.large),
      lang: languageParameter,
    }),
    response: { 200: widgetReplySchema, ...errorResponses },
  };

  // A row carries its own future, so it holds for as long as the quote's bytes are reused.
  const finished = { ko: new WeakMap<Buffer, FinishedRow>(), en: new WeakMap<Buffer, FinishedRow>() };

  function finishRow(bytes: Buffer, language: Language): FinishedRow {
    const quote = JSON.parse(bytes.toString()) as Quote;
    const { code } = quote;
    const row = presentRow(
      { code, name: listing.find(code)?.name ?? code },
      { surface: 'widget', quotes: { [code]: quote }, sample: settings.sample, now: clock.now(), language },
    );
    const finishedRow = { ...row, json: Buffer.from(JSON.stringify(row)) };
    finished[language].set(bytes, finishedRow);
    return finishedRow;
  }

  app.get('/widget', { schema }, async ({ query: { codes, lang } }, reply) => {
    const rows = (await quotes.serve(codes)).map((bytes) => finished[lang].get(bytes) ?? finishRow(bytes, lang));
    const values = rows.map(({ json }) => json);
    return sendJoined(reply, OPEN, values, Buffer.from(`],"changes":[${changesOf(rows)}]}`));
  });
};
