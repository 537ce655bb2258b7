import { expect, test, watch } from './support';

const UPRIGHT = { size: { width: 390, height: 844 }, insets: { top: 59, bottom: 34, left: 0, right: 0 } };
const SIDEWAYS = { size: { width: 844, height: 390 }, insets: { top: 0, bottom: 21, left: 59, right: 59 } };

for (const [path, ready, { size, insets }] of [
  ['/', '278,500', UPRIGHT],
  ['/stand', 'R1–R2', UPRIGHT],
  ['/stand', 'R1–R2', SIDEWAYS],
] as const) {
  test(`${path} at ${size.width} wide keeps clear of the notch and the home bar`, async ({ page, context }) => {
    await page.setViewportSize(size);
    await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await watch(context, '005930', '000660');
    await page.goto(path);
    await expect(page.getByText(ready)).toBeVisible();
    const intruders = () =>
      page.locator('[dir=auto]').evaluateAll(
        (texts, { top, bottom, left, right }) =>
          texts.flatMap((text) => {
            const box = text.getBoundingClientRect();
            const clear =
              box.top >= top &&
              box.left >= left &&
              box.bottom <= innerHeight - bottom &&
              box.right <= innerWidth - right;
            return box.width === 0 || clear ? [] : [text.textContent];
          }),
        insets,
      );
    await expect.poll(intruders).toEqual([]);
  });
}
