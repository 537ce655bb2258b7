import { expect, test, watch } from './support';

test('on the web the toggle says that the live card needs the phone app', async ({ page, context }) => {
  await watch(context, '005930');
  await page.goto('/');
  const toggle = page.getByRole('switch', { name: 'Live card' });
  await toggle.click();
  await expect(page.getByText('The live card needs the phone app.')).toBeVisible();
  await expect(toggle).not.toBeChecked();
});
