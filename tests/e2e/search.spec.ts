import { serveStocks } from '@/tests/support/watchlist';

import { expect, test, watch } from './support';

test('check 2: a code is found and added, and adding it again shows "Already added"', async ({ page }) => {
  const add = async () => {
    await page.getByRole('button', { name: 'Search' }).first().click();
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type('005930');
    await page.getByRole('button', { name: /^삼성전자, 005930, KOSPI/ }).click();
  };
  await page.goto('/');
  await add();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('row-005930')).toContainText('278,500');
  await add();
  await expect(page.getByText('Already added')).toBeVisible();
});

test('check 3: a thirty-first stock is refused with the limit', async ({ app, page, context }) => {
  await watch(context, ...serveStocks(app.relay, 30));
  await page.goto('/search');
  await page.getByRole('textbox').fill('247540');
  await page.getByTestId('result-247540').click();
  await expect(page.getByRole('alert')).toContainText('limit of 30 stocks');
});

test('offline, search finds what people type, also in the table from the relay', async ({ app, page, context }) => {
  app.relay.data.listing.push({ code: '999990', name: '새길전자', market: 'KOSDAQ' });
  await page.goto('/search');
  await page.waitForFunction(() => localStorage['stock-quote-widget/listing']);
  await context.setOffline(true);
  for (const [typed, name] of Object.entries({
    ' 005930 ': '삼성전자',
    '0126z0': '삼성에피스홀딩스',
    '００５９３０': '삼성전자',
    'sk 하이닉스': 'SK하이닉스',
    ㅅㅅㅈㅈ: '삼성전자',
    네이버: 'NAVER',
    새길저: '새길전자',
  })) {
    await page.getByRole('textbox').fill(typed);
    await expect(page.getByTestId(/^result-/).first()).toContainText(name);
  }
  await page.getByRole('textbox').fill('없는종목');
  await expect(page.getByText('No match')).toBeVisible();
});
