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

test('tapping a saved stock twice moves nothing and adds no other', async ({ page, context }) => {
  await watch(context, '323410');
  await page.goto('/search?q=카카오');
  const saved = page.getByTestId('result-323410');
  const before = await saved.boundingBox();
  await saved.dblclick();
  await expect(page.getByText('Already added')).toBeVisible();
  expect(await saved.boundingBox()).toEqual(before);
  await expect(page.getByText('1/30')).toBeVisible();

  await page.getByRole('button', { name: 'Add 카카오', exact: true }).click();
  await expect(page.getByText('2/30')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('카카오');
});

test('results keep up while a syllable is still being composed', async ({ page, context }) => {
  await page.goto('/search');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.evaluate("window.syllables = 0; addEventListener('compositionstart', () => syllables++)");
  const keyboard = await context.newCDPSession(page);
  let done = '';
  for (const [syllable, steps] of Object.entries({ 셀: 'ㅅ세셀', 트: 'ㅌ트틀', 리: '리링', 온: '오온' })) {
    for (const text of steps) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
      await expect(page.getByRole('textbox')).toHaveValue(done + text);
      await expect(page.getByText(/^\d+ results?$/)).toBeVisible();
      await expect(page.getByTestId('result-068270')).toBeAttached();
    }
    await keyboard.send('Input.insertText', { text: syllable });
    done += syllable;
  }
  // A field that was rewritten in mid-syllable would have started more.
  expect(await page.evaluate('syllables')).toBe(4);
});

test('ten stocks go in with one paste and one tap, and their link only offers them', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const rows = app.relay.data.listing.slice(0, 10).map(({ name, code }) => `${Number(code)}\t${name}\t1,000`);
  await page.goto('/search');
  await page.evaluate((text) => navigator.clipboard.writeText(text), ['코드\t종목명\t수량', ...rows].join('\r\n'));
  await page.getByRole('textbox').press('ControlOrMeta+V');
  await page.getByRole('button', { name: 'Add 10 stocks' }).click();
  await expect(page.getByTestId(/^row-/)).toHaveCount(10);

  await page.getByRole('button', { name: 'Share the list' }).click();
  await page.getByRole('button', { name: 'Share as a link' }).click();
  await expect(page.getByText('Copied to the clipboard')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const other = await context.browser()!.newPage({ locale: 'en' });
  await other.goto(link);
  await expect(other.getByRole('button', { name: 'Add 10 stocks' })).toBeVisible();
  await expect(other.getByText('0/30', { exact: true })).toBeVisible();
  await other.close();
});

test('the field grows to show a list that wraps', async ({ page }) => {
  await page.goto('/search');
  const input = page.getByRole('textbox');
  await input.fill('삼성전자, 000660, 케이티앤지, 카카오, KODEX 200, 기아');
  await expect.poll(() => input.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  expect((await input.boundingBox())!.height).toBeGreaterThan(60);
});
