import { expect, test } from 'vitest';

import { extendLine } from '@/domain/intraday';
import { nextLineFill } from '@/domain/stand';
import { formatKst, kstInstant, MINUTE } from '@/domain/time';
import { presentLine } from '@/presenters/intraday';
import { SAMPLE_STOCKS } from '@/server/sample';
import { stockDay } from '@/server/sample/model/stocks';

import { startOnSample, startRelay } from './support';

const DAY = '2026-10-14';
const at = (time) => kstInstant(DAY, time);
const { nxt, krxOnly, etf, lettered: halted, lossMaker: thin } = SAMPLE_STOCKS;
const PAUSED = '035420';
const CODES = [nxt.code, krxOnly.code, etf.code, halted.code, thin.code, PAUSED];
const GAPS = { outage: [at('09:58'), at('10:28')], restart: [at('16:38'), at('16:53')] };
const during = ([from, to]: number[], time) => from <= time && time < to;

/** Worked out from the sample market's own trades, with none of the line's rules. */
function trueLine(day, readAt) {
  const lastTrade = (venue, from, until, minute) => {
    const spans = day[venue.toLowerCase()].filter(([start]) => start >= at(from) && start <= at(until));
    return day.trades(spans, minute + MINUTE - 1, venue === 'NXT' ? venue : undefined)?.close;
  };
  const regular = [
    ['KRX', '09:00', '15:30'],
    [lastTrade('NXT', '15:40', '20:00', readAt) ? 'NXT' : 'KRX', '15:40', '20:00'],
  ];
  return (readAt < at('09:00') ? [['NXT', '08:00', '08:50']] : regular).flatMap(([venue, from, until]) => {
    const points: { time: string; price: number }[] = [];
    for (let minute = at(from); minute <= Math.min(readAt, at(until)); minute += MINUTE) {
      const price = (minute % (5 * MINUTE) === 0 || minute === readAt) && lastTrade(venue, from, until, minute);
      if (price) points.push({ time: formatKst(minute, 'HH:mm'), price });
    }
    return points;
  });
}

/** No quote shows a KRX evening trade at the closing price, so only a line filled from bars can begin with those. */
function fromFirstMove(points, { venue, regularClose }) {
  const moved = points.find(({ time, price }) => time > '15:30' && (venue === 'NXT' || price !== regularClose));
  return points.filter(({ time }) => time <= '15:30' || time >= moved?.time);
}

test('from 08:00 to 20:00, through an outage and a restart, a phone’s lines are the market’s trades', async () => {
  const sample = await startOnSample(`${DAY} 08:00`, {
    scenarios: {
      [halted.code]: { kind: 'halted', on: DAY },
      [thin.code]: { kind: 'thin', on: DAY },
      [PAUSED]: { kind: 'paused', on: DAY },
    },
  });
  const { clock, market } = sample;
  let { relay } = sample;
  const days = CODES.map((code) => stockDay(market.world, market.world.stocks.get(code)!, DAY));
  const [quotes, lines] = [{}, {}];
  let fills = 0;

  async function fill(codes) {
    fills += 1;
    for (const line of (await relay.get(`/intraday?codes=${codes}`)).body) lines[line.code] = line;
  }

  function expectTrue(missed = [0, 0]) {
    CODES.forEach((code, index) => {
      const quote = quotes[code];
      const minute = Math.floor(Date.parse(quote.fetchedAt) / MINUTE) * MINUTE;
      const expected = trueLine(days[index], minute).filter(({ time }) => !during(missed, at(time)));
      const shown = presentLine(lines[code], quote)?.points ?? [];
      expect(fromFirstMove(shown, quote), `${code} ${quote.fetchedAt}`).toEqual(fromFirstMove(expected, quote));
    });
  }

  // A read in the last instant of a minute sees that minute's close. Every third mark has a read after it too.
  for (let step = 0; step <= 720; step += step % 15 === 0 ? 2 : 5 - (step % 5)) {
    const before = clock.now();
    const now = at('08:00') + (step + 1) * MINUTE - 1;
    clock.advance(now - before);
    market.heal();
    if (during(GAPS.outage, now)) market.fail('', { status: 500 });
    if (during(GAPS.restart, now)) {
      await relay.close();
      continue;
    }
    if (during(GAPS.restart, before))
      relay = await startRelay({ clock, portalUrl: market.url, dataDir: relay.dataDir });

    const read = async () => (await relay.get(`/quote?codes=${CODES}`)).body;
    if (!during(GAPS.outage, now)) {
      await expect
        .poll(async () => (await read()).every(({ fetchedAt }) => Date.parse(fetchedAt) > now - 1000), {
          timeout: 15_000,
        })
        .toBe(true);
    }
    for (const quote of await read()) {
      quotes[quote.code] = quote;
      lines[quote.code] &&= extendLine(lines[quote.code], quote);
    }
    if (step === 0) await fill(CODES);
    expectTrue(Object.values(GAPS).find((gap) => during(gap, before)));

    const due = CODES.filter((code) => nextLineFill(lines[code], Date.parse(quotes[code].fetchedAt), 0, 0) < Infinity);
    if (due.length > 0) await fill(due).then(() => expectTrue());
  }

  expect([fills, lines[nxt.code].points.length, lines[halted.code].points]).toEqual([3, 132, []]);
  // A phone that comes late gets the same lines, and costs the portal nothing.
  const calls = market.callsTo(/\/minute$/).length;
  await fill(CODES);
  expectTrue();
  expect(market.callsTo(/\/minute$/)).toHaveLength(calls);
  expect(calls).toBeLessThanOrEqual(CODES.length * 4);
}, 120_000);
