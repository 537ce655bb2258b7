import { describe, expect, it } from 'vitest';

import { SECOND } from '@/domain/time';

import { AndroidPhone, HYNIX, link, PHONES, SAMSUNG, standAt, stockOnStand, withCard } from './support';

const STATES = [
  ['in front', async () => {}],
  ['in the background', (phone) => phone.leave()],
  ['without its screen', (phone) => phone.destroyScreen()],
  ['ended by the system', (phone) => phone.leave().then(() => phone.kill())],
] as const;

describe.each(PHONES)('on %s', (_, Phone) => {
  describe.each(STATES)('with the app %s, a tap on', (_, reachState) => {
    it('a widget’s row opens that stock, and not that of an earlier tap', async () => {
      const phone = await new Phone(SAMSUNG, HYNIX).open(standAt(SAMSUNG));
      const { links } = await phone.addWidget('Medium');
      await reachState(phone);
      await phone.open(links[1]);
      expect(stockOnStand(phone)).toBe(HYNIX);
    });

    it('the live card opens its stock, and Close leads to the Watchlist', async () => {
      const phone = new Phone(SAMSUNG, HYNIX);
      phone.store('live-code', HYNIX);
      await reachState(await withCard(phone));
      await phone.tapCard();
      expect(stockOnStand(phone)).toBe(HYNIX);
      await phone.press(/^Close/);
      expect(phone.texts).toContain('Watchlist');
    });

    it('an alert opens Today, once', async () => {
      const phone = new Phone(SAMSUNG);
      phone.relay.switches.fxJump = true;
      await reachState(await phone.open(standAt(SAMSUNG)));
      await phone.tapAlert();
      expect([stockOnStand(phone), phone.texts]).toEqual([undefined, expect.arrayContaining(['Nvidia'])]);

      await phone.destroyScreen();
      await phone.open(link('settings'));
      expect(phone.texts).toContain('Restore purchase');
    });
  });

  it('a tap goes back to its stock after Stand mode has cycled on from it', async () => {
    const phone = await new Phone(SAMSUNG, HYNIX).open(standAt(SAMSUNG));
    await phone.wait(16 * SECOND);
    expect(stockOnStand(phone)).toBe(HYNIX);
    await phone.leave();
    await phone.open(standAt(SAMSUNG));
    expect(stockOnStand(phone)).toBe(SAMSUNG);
  });
});

it('on a slow Android phone, a widget’s tap lands though the router has stopped waiting for it', async () => {
  const phone = await Object.assign(new AndroidPhone(SAMSUNG, HYNIX), { intentDelay: 300 }).open(standAt(HYNIX));
  expect(stockOnStand(phone)).toBe(HYNIX);
});
