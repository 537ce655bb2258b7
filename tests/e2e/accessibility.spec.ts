import axe from 'axe-core';

import { expect, test, watch } from './support';

const SCREENS = {
  '/': '278,500',
  '/today': 'Nvidia',
  '/quotes': '6,006.25',
  '/flows': '3,418',
  '/news': '3 outlets',
  '/search': 'Search',
  '/settings': 'Restore',
  '/stand': 'R1–R2',
  '/compare?cluster=cluster-a': '가온경제',
};

for (const [path, text] of Object.entries(SCREENS)) {
  test(`${path} breaks no WCAG A or AA rule`, async ({ page, context }) => {
    await watch(context, '005930', '000660');
    await page.goto(path);
    await expect(page.getByText(text).first()).toBeVisible();
    await page.waitForTimeout(800);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate<axe.AxeResults>(
      `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] })`,
    );
    expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual([]);
  });
}
