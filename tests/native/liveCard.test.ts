import { describe, expect, it } from 'vitest';

import { HOUR, MINUTE, SECOND } from '@/domain/time';

import { AndroidPhone, HYNIX, IPhone, isCardOn, PHONES, SAMSUNG, setPrice, withCard } from './support';

const noticeOf = ({ texts }) => texts.find((text) => /live card/i.test(text));

describe.each(PHONES)('the live card on %s', (_, Phone) => {
  it('check 12: updates within 15 s, and ends with its notice when toggled off', async () => {
    const phone = await withCard(new Phone(SAMSUNG, HYNIX));
    expect(phone.cardText).toMatch(/278,500.*Regular/);
    expect(noticeOf(phone)).toContain('삼성전자 is on');
    setPrice(phone, SAMSUNG, 279_000);
    await phone.wait(15 * SECOND);
    expect(phone.cardText).toContain('279,000');

    for (let presses = 0; presses < 3; presses++) await phone.press('Live card');
    expect([isCardOn(phone), phone.cardText, noticeOf(phone)]).toEqual([false, undefined, undefined]);
  });

  it('says that it has ended when its stock is deleted, and Undo stays in reach', async () => {
    const phone = await withCard(new Phone(SAMSUNG, HYNIX));
    await phone.press('Delete 삼성전자');
    expect([isCardOn(phone), phone.cardText]).toEqual([false, undefined]);
    expect(noticeOf(phone)).toBe('The live card ended because its stock was deleted.');
    await phone.press('Undo');
    expect(phone.texts).toContain('278,500');
  });

  it.each(['asleep', 'ended'])('shows no live price 31 s after its process is %s', async (state) => {
    const phone = await withCard(new Phone(SAMSUNG));
    await phone.leave();
    if (state === 'ended') phone.kill();
    phone.sleep(31 * SECOND);
    expect(phone.cardText).toEqual(phone.os === 'ios' ? expect.stringContaining('Delayed') : undefined);
  });
});

describe('the live card on iOS', () => {
  it('says once that it updates only while the app runs', async () => {
    const phone = await withCard(new IPhone(SAMSUNG));
    expect(noticeOf(phone)).toContain('only while the app is open');
    await phone.press('Live card');
    phone.forceQuit();
    await withCard(phone);
    expect(noticeOf(phone)).toBe('The live card for 삼성전자 is on your lock screen.');
  });

  it('is taken over after a force-quit', async () => {
    const phone = await withCard(new IPhone(SAMSUNG));
    phone.forceQuit();
    await phone.wait(HOUR);
    await phone.open();
    expect([isCardOn(phone), phone.activities.length]).toEqual([true, 1]);
    expect(phone.cardText).toContain('Regular 11:15');
  });
});

describe('the live card on Android', () => {
  it('is silent, and keeps its rate after the activity is destroyed', async () => {
    const phone = await withCard(new AndroidPhone(SAMSUNG));
    for (const channel of phone.channels.values())
      expect([channel.sound, channel.vibration]).toEqual([undefined, false]);
    await phone.destroyScreen();
    for (const price of [279_000, 279_100, 279_200, 279_300]) {
      setPrice(phone, SAMSUNG, price);
      await phone.wait(15 * SECOND);
      expect(phone.cardText).toContain(price.toLocaleString('en'));
    }
  });

  it('has its price back soon after the phone wakes', async () => {
    const phone = await withCard(new AndroidPhone(SAMSUNG));
    await phone.leave();
    phone.sleep(HOUR);
    await phone.wait(15 * SECOND);
    expect(phone.cardText).toMatch(/278,500.*Regular 11:15/);
  });

  it('says Delayed for as long as the relay is down, while its requests back off', async () => {
    const phone = await withCard(new AndroidPhone(SAMSUNG));
    await phone.leave();
    phone.relay.switches.fail = true;
    await phone.wait(25 * SECOND);
    expect(phone.card.body).toBe('Regular 10:15:00');
    await phone.wait(4 * SECOND);
    expect(phone.card.body).toBe('Delayed 9/30 10:15:00');

    await phone.wait(MINUTE);
    const requests = phone.requestsTo('/quote').length;
    await phone.wait(10 * MINUTE);
    expect(phone.card.body).toBe('Delayed 9/30 10:15:00');
    expect(phone.requestsTo('/quote').length - requests).toBeLessThanOrEqual(20);
  });

  it.each([
    ['in front', async () => {}],
    ['without its screen', (phone) => phone.destroyScreen()],
    ['started for the button alone', (phone) => phone.kill()],
  ])('ends at Turn off, with the app %s', async (_, reachState) => {
    const phone = await withCard(new AndroidPhone(SAMSUNG));
    const { card } = phone;
    await reachState(phone);
    await phone.pressTurnOff(card);
    expect([phone.notifications, phone.service]).toEqual([[], undefined]);
    expect(phone.storage.get('stock-quote-widget/live-card')).toContain('null');
    expect([isCardOn(await phone.open()), noticeOf(phone)]).toEqual([false, undefined]);
  });

  it('ends at the system’s time limit, leaves the service alone, and says so on return', async () => {
    const phone = await withCard(new AndroidPhone(SAMSUNG));
    await phone.leave();
    await phone.reachTimeLimit();
    await phone.runBackgroundTask();
    expect(phone.notifications).toEqual([]);
    await phone.wait(HOUR);
    expect([isCardOn(await phone.open()), noticeOf(phone)]).toEqual([false, expect.stringContaining('has ended')]);
  });

  it('stays off with notifications denied, and says why', async () => {
    const phone = await withCard(Object.assign(new AndroidPhone(SAMSUNG), { notificationsAllowed: false }));
    expect([isCardOn(phone), phone.notifications]).toEqual([false, []]);
    expect(noticeOf(phone)).toContain('Allow notifications');
  });

  it('keeps a name as text, though the library reads HTML', async () => {
    const phone = new AndroidPhone(SAMSUNG);
    phone.relay.data.quotes[0].regular.name = 'S&T<b>';
    expect((await withCard(phone)).cardText).toContain('S&#38;T&#60;b&#62;');
  });
});
