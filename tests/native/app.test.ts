import { describe, expect, it } from 'vitest';

import { HOUR, MINUTE, SECOND } from '@/domain/time';

import { AndroidPhone, HYNIX, link, PHONES, SAMSUNG, setPrice, standAt, stockOnStand } from './support';
import { RELAY } from './support/export';
import { textsIn } from './support/views';

describe.each(PHONES)('the app on %s', (_, Phone) => {
  it('starts cold with nothing saved, and adds a stock', async () => {
    const phone = await new Phone().open();
    expect(phone.texts).toContain('Add your first stock');
    await phone.press('Search');
    const field = phone.views.find(({ type }) => type.includes('TextInput'))!;
    await phone.send(field, 'topChange', { text: SAMSUNG, eventCount: 1 });
    await phone.press(/삼성전자/);
    await phone.open(link(''));
    expect(phone.texts).toContain('278,500');
  });

  it('draws every screen with its figures', async () => {
    const phone = await new Phone(SAMSUNG, HYNIX).open();
    const screens = {
      '': '1,652,000',
      today: '+34',
      quotes: '6,006.25',
      flows: '3,418',
      news: '환율 사흘째 하락',
      'compare?cluster=cluster-a': '다솜뉴스',
      search: '005380',
      settings: 'Restore purchase',
      stand: '281,500',
    };
    for (const [path, text] of Object.entries(screens)) {
      await phone.open(link(path));
      expect(phone.texts.join(' | '), path).toContain(text);
    }
  });

  it('in Stand mode refreshes every 7 s, cycles, and keeps the screen awake until closed', async () => {
    const phone = await new Phone(SAMSUNG, HYNIX).open(standAt(SAMSUNG));
    const askedIn: number[] = [];
    const shown: unknown[] = [];
    for (let second = 0; second < 36; second++) {
      const before = phone.requestsTo('/quote').length;
      await phone.wait(SECOND);
      if (phone.requestsTo('/quote').length > before) askedIn.push(second);
      if (shown.at(-1) !== stockOnStand(phone)) shown.push(stockOnStand(phone));
    }
    expect(askedIn.map((second) => second - askedIn[0])).toEqual([0, 7, 14, 21, 28]);
    expect(shown).toEqual([SAMSUNG, HYNIX, SAMSUNG]);

    await phone.press(/^Close/);
    expect(phone.wakeLocks.size).toBe(0);
    expect(phone.texts).toContain('Watchlist');
  });

  it('in flight mode keeps the prices, says so, and recovers', async () => {
    const phone = await new Phone(SAMSUNG).open();
    await phone.setFlightMode(true);
    setPrice(phone, SAMSUNG, 279_000);
    await phone.wait(35 * SECOND);
    expect(phone.texts).toContain('278,500');
    expect(phone.texts).toContain('Offline, last updated 10:15');
    expect(phone.texts.join()).toContain('Delayed');

    await phone.setFlightMode(false);
    expect(phone.texts).toContain('279,000');
    expect(phone.texts.join()).not.toMatch(/Offline|Delayed/);
  });

  it('after a force-quit starts offline with its stocks and their last prices, marked', async () => {
    const phone = await new Phone(SAMSUNG).open();
    await phone.wait(5 * SECOND);
    phone.forceQuit();
    await phone.setFlightMode(true);
    await phone.wait(HOUR);
    await phone.open();
    expect(phone.texts).toEqual(expect.arrayContaining(['삼성전자', '278,500', 'Offline, last updated 10:15']));
    expect(phone.texts.join()).toContain('Delayed');
  });

  it('asks again on a pull, and puts the spinner away', async () => {
    const phone = await new Phone(SAMSUNG).open();
    const spinner = () => phone.views.findLast(({ type }) => /Refresh/.test(type))!;
    for (const [path, route] of Object.entries({ '': '/quote', today: '/today', flows: '/flows', news: '/news' })) {
      await phone.open(link(path));
      const before = phone.requestsTo(route).length;
      await phone.send(spinner(), 'topRefresh');
      expect(phone.requestsTo(route).length, route).toBeGreaterThan(before);
      expect(spinner().props.refreshing).toBe(false);
    }
  });

  it('follows the system’s text size, also when that changes under Stand mode', async () => {
    const phone = await new Phone(SAMSUNG).open();
    const propsOf = (text: string) =>
      phone.views.find((view) => view.type === 'RCTText' && textsIn(view)[0] === text)!.props;
    for (const text of ['삼성전자', '278,500']) {
      expect(propsOf(text).allowFontScaling).toBe(true);
      expect(propsOf(text).maxFontSizeMultiplier).toBeGreaterThan(1);
    }

    await phone.open(standAt(SAMSUNG));
    const { fontSize } = propsOf('PER');
    await phone.setTextSize(1.5);
    expect(propsOf('PER').fontSize).toBeGreaterThan(fontSize);
  });

  it('opens the privacy policy from Settings, in the app’s language', async () => {
    const phone = await Object.assign(new Phone(), { language: 'ko' }).open(link('settings'));
    await phone.press('개인정보 처리방침');
    expect(phone.pagesOpened).toEqual([`${RELAY}/privacy?lang=ko`]);
  });

  it('asks for nothing once it is out of sight', async () => {
    const phone = await new Phone(SAMSUNG).open();
    await phone.leave();
    phone.relay.requests.length = 0;
    // In short waits, through which the process is not yet suspended.
    for (let second = 0; second < 20; second++) await phone.wait(SECOND);
    expect(phone.relay.requests).toEqual([]);
  });

  it('starts alerts, widgets and the background task though no price ever comes', async () => {
    const phone = new Phone(SAMSUNG);
    const answer = phone.relay.answer;
    phone.relay.answer = (path) => (path.startsWith('/quote') ? new Promise(() => {}) : answer(path));
    phone.relay.switches.fxJump = true;
    await phone.open();
    expect(phone.alerts).toHaveLength(1);
    expect(phone.backgroundTask).toMatchObject({ minimumInterval: 15 });
    expect((await phone.addWidget('Small')).texts).toContain('삼성전자');
  });

  it('with no screen, the background task refreshes the widgets and raises an alert once', async () => {
    const phone = await new Phone(SAMSUNG).open();
    const widget = await phone.addWidget('Small');
    await phone.destroyScreen();
    // iOS starts React Native only for a scene, so there the task needs the process that is left.
    if (phone.os === 'android') phone.kill();
    setPrice(phone, SAMSUNG, 279_000);
    phone.relay.switches.fxJump = true;
    for (const time of ['10:35', '10:55']) {
      await phone.wait(20 * MINUTE);
      expect(await phone.runBackgroundTask()).toBe(1);
      expect(widget.texts.join(' ')).toMatch(new RegExp(`279,000.*${time}`));
      expect(phone.alerts).toHaveLength(1);
    }
  });
});

it('Stand mode on Android turns only as the rotation lock allows, and the other screens stay upright', async () => {
  const phone = await new AndroidPhone(SAMSUNG).open();
  const orientation = () => phone.views.findLast(({ props }) => props.screenOrientation)?.props.screenOrientation;
  expect(orientation()).toBe('portrait_up');
  await phone.open(standAt(SAMSUNG));
  // Screen.kt makes this SCREEN_ORIENTATION_UNSPECIFIED. "all" would be FULL_SENSOR, which ignores the lock.
  expect(orientation()).toBe('default');
});
