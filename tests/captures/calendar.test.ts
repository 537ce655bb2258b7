import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { isTradingDay } from '@/domain/market';
import { shiftDate } from '@/domain/time';
import { toDate } from '@/server/src/providers/portal/values';

import { capturePath } from '../support/captures';

const read = (file: string) => readFileSync(capturePath('portal', file), 'utf8');

function tradingDays(from: string, to: string) {
  const days = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) if (isTradingDay(date)) days.push(date);
  return days;
}

test("the calendar's trading days are the exchange's, from 2025 to March 2026", () => {
  const tables = read('exchange/krx_kospi_daily_2025.csv') + read('exchange/krx_kospi_daily_2026.csv');
  expect(tradingDays('2025-01-01', '2026-03-20')).toEqual(tables.match(/^\d{4}-\d\d-\d\d/gm));
});

test("they are the days of the portal's KOSPI bars, through the autumn holidays of 2026", () => {
  const bars: { localDate: string }[] = JSON.parse(read('true/chart_domestic_index_KOSPI_day_20261030.json'));
  expect(tradingDays('2026-09-14', '2026-10-30')).toEqual(bars.map(({ localDate }) => toDate(localDate)));
});
