import { describe, expect, it } from 'vitest';

import { HOUR, MINUTE } from '@/domain/time';
import { serveStocks, watchlistOf } from '@/tests/support/watchlist';
import { unsupportedIn } from '@/tests/support/widgetRuntime';

import { AndroidPhone, HYNIX, IPhone, link, PHONES, SAMSUNG, setPrice, standAt } from './support';

async function withStocks(phone, count = 14) {
  const codes = serveStocks(phone.relay, count);
  phone.store('watchlist', watchlistOf(codes));
  return { phone: await phone.open(), links: codes.map(standAt), names: watchlistOf(codes).map(({ name }) => name) };
}

describe.each(PHONES)('widgets on %s', (_, Phone) => {
  it('check 11: the medium one shows both stocks, and one after the other is deleted', async () => {
    const phone = await new Phone(SAMSUNG, HYNIX).open();
    const widget = await phone.addWidget('Medium');
    const row = (name, ...figures) =>
      phone.os === 'ios' ? [name, 'Regular 10:15', ...figures] : [name, ...figures, 'Regular 9/30 10:15'];
    const second = row('SK하이닉스', '1,652,000', '−0.54%');
    expect(widget.texts).toEqual([...row('삼성전자', '278,500', '+2.20%'), ...second]);

    await phone.press('Delete 삼성전자');
    expect(widget.texts).toEqual(second);
    await phone.press('Delete SK하이닉스');
    expect([widget.texts, widget.links]).toEqual([['Add your first stock'], [link('search')]]);
  });

  it('with no choice made show the first one, four and ten, and mark sample data', async () => {
    const sampled = new Phone();
    sampled.relay.switches.sample = true;
    const { phone, links } = await withStocks(sampled, 30);
    for (const [size, count] of Object.entries({ Small: 1, Medium: 4, Large: 10 })) {
      const widget = await phone.addWidget(size);
      expect([widget.links, widget.texts.at(-1)]).toEqual([links.slice(0, count), 'Sample data']);
    }
  });
});

describe('widgets on Android', () => {
  async function choose(phone, widget, ...options: string[]) {
    await phone.configure(widget);
    for (const option of [...options, 'Done']) await phone.press(option);
  }

  it('fetch in a process with no screen, and keep the last price, marked, when that fails', async () => {
    const phone = new AndroidPhone(SAMSUNG);
    const widget = await phone.addWidget('Medium');
    expect(widget.texts).toEqual(['삼성전자', '278,500', '+2.20%', 'Regular 9/30 10:15']);

    setPrice(phone, SAMSUNG, 279_000);
    for (const [offline, stamp, price] of [
      [true, 'Delayed 9/30 10:15', '278,500'],
      [false, 'Regular 9/30 12:15', '279,000'],
    ] as const) {
      phone.kill();
      await phone.setFlightMode(offline);
      await phone.wait(HOUR);
      await phone.tellWidget(widget, 'WIDGET_UPDATE');
      expect(widget.texts).toEqual(['삼성전자', price, '+2.20%', stamp]);
    }
  });

  it('each keep their own stocks, chosen without the app’s screen', async () => {
    const { phone, links, names } = await withStocks(new AndroidPhone());
    const widgets = [await phone.addWidget('Small'), await phone.addWidget('Small'), await phone.addWidget('Medium')];
    phone.kill();
    await choose(phone, widgets[1], names[12]);
    await choose(phone, widgets[2], ...names.slice(8, 13));
    const expected = [[links[0]], [links[12]], links.slice(8, 12)];
    expect(widgets.map((widget) => widget.links)).toEqual(expected);

    phone.kill();
    for (const widget of widgets) await phone.tellWidget(widget, 'WIDGET_UPDATE');
    expect(widgets.map((widget) => widget.links)).toEqual(expected);

    await choose(phone, widgets[2], 'First 4 stocks');
    expect(widgets[2].links).toEqual(links.slice(0, 4));
    await phone.tellWidget(widgets[1], 'WIDGET_DELETED');
    expect(JSON.parse(phone.storage.get('stock-quote-widget/widget-stocks')).value).toEqual({});
  });

  it('fall back to the list when the chosen stock is deleted, until Undo', async () => {
    const phone = await new AndroidPhone(SAMSUNG, HYNIX).open();
    const widget = await phone.addWidget('Small');
    await choose(phone, widget, 'SK하이닉스');
    await phone.open();
    await phone.press('Delete SK하이닉스');
    expect(widget.links).toEqual([standAt(SAMSUNG)]);
    await phone.press('Undo');
    expect(widget.links).toEqual([standAt(HYNIX)]);
  });

  it('count the stocks that a smaller size has no room for', async () => {
    const { phone, links } = await withStocks(new AndroidPhone());
    const widget = await phone.addWidget('Large');
    widget.info.height = 260;
    await phone.tellWidget(widget, 'WIDGET_RESIZED');
    expect([widget.links, widget.texts.at(-1)]).toEqual([links.slice(0, 7), '3 more']);
  });
});

describe('widgets on iOS', () => {
  const codesAsked = ({ timeline }) => new URL(timeline[0].props.refreshUrl).searchParams.get('codes')!.split(',');

  it('show the stocks chosen in Settings for their size, and fall back when one is deleted', async () => {
    const { phone, links, names } = await withStocks(new IPhone());
    const widgets = await Promise.all(['Small', 'Lock', 'Medium', 'Large'].map((size) => phone.addWidget(size)));
    // A relay of version 1.0 takes four codes.
    expect(codesAsked(phone.appGroup.QuoteWidget)).toHaveLength(4);

    await phone.open(link('settings'));
    for (const control of ['Small, First stock', names[12], 'Large, First 10 stocks', names[13], names[5]]) {
      await phone.press(control);
    }
    expect(widgets.map((widget) => widget.links)).toEqual([
      [links[12]],
      [links[0]],
      links.slice(0, 4),
      [links[5], links[13]],
    ]);
    expect(codesAsked(phone.appGroup.QuoteWidget).map(standAt)).toEqual([...links.slice(0, 4), links[12]]);
    expect(widgets.flatMap(({ tree }) => unsupportedIn(tree))).toEqual([]);

    await phone.open(link(''));
    await phone.press(`Delete ${names[12]}`);
    expect(widgets[0].links).toEqual([links[0]]);
  });

  it('turn Delayed by themselves when the relay refuses their request', async () => {
    const { phone } = await withStocks(new IPhone());
    const widget = await phone.addWidget('Large');
    phone.kill();
    await phone.wait(36 * MINUTE);
    expect(widget.texts.filter((text) => text === 'Delayed 10:15')).toHaveLength(10);
  });

  it('draw what version 1.0 saved', async () => {
    const { phone, links } = await withStocks(new IPhone());
    for (const { props } of phone.appGroup.QuoteWidget.timeline) delete props.codes;
    for (const [size, count] of Object.entries({ Small: 1, Lock: 1, Medium: 4 })) {
      expect((await phone.addWidget(size)).links).toEqual(links.slice(0, count));
    }
  });
});
