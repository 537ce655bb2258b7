import { expect, onTestFinished } from 'vitest';

import { SECOND } from '@/domain/time';
import { createStandIn, SESSION_TIMES } from '@/server/stand-in/standIn';
import { watchlistOf } from '@/tests/support/watchlist';

import { commonModules } from './modules';
import { createProcess, type Os, type Process } from './process';
import { shownIn, textsIn, type View } from './views';

const WINDOW = { width: 390, height: 844 };
/** Long enough for what follows from a tap, and for the guard against double taps. */
const MOMENT = SECOND;

/** A phone with the app installed, and the stand-in relay that it reaches. A test fails on any of its `problems`. */
export abstract class Phone {
  abstract readonly os: Os;
  /** Warnings, errors and misused native modules. */
  problems: string[] = [];
  relay = createStandIn(() => this.now);
  storage = new Map<string, string>();
  language = 'en';
  fontScale = 1;
  connected = true;
  notificationsAllowed = true;
  alerts: { identifier: string; content: { title: string } }[] = [];
  backgroundTask?: { name: string };
  pagesOpened: string[] = [];

  // These end with the process.
  app?: Process;
  appState = 'background';
  wakeLocks = new Set<string>();
  lastLink: string | null = null;
  alertResponse: object | null = null;
  /** The root views, with the one in front last. */
  protected surfaces: number[] = [];
  private tasks = new Map<number, (result: unknown) => void>();

  private stoppedAt = SESSION_TIMES.REGULAR;
  private serial = 1;

  constructor(...codes: string[]) {
    if (codes.length > 0) this.store('watchlist', watchlistOf(codes));
    onTestFinished(() => expect([...new Set(this.problems)]).toEqual([]));
  }

  protected abstract modules(app: Process): object;
  /** Brings the app to the front, from its icon or by a link. */
  protected abstract bringUp(url?: string): void;

  get now(): number {
    return this.app?.clock.now ?? this.stoppedAt;
  }
  get dimensions() {
    const metrics = { ...WINDOW, scale: 3, fontScale: this.fontScale };
    return { window: metrics, screen: metrics };
  }
  get safeArea() {
    return { insets: { top: 47, right: 0, bottom: 34, left: 0 }, frame: { x: 0, y: 0, ...WINDOW } };
  }
  get connection() {
    return { type: this.connected ? 'wifi' : 'none', isConnected: this.connected, details: {} };
  }
  get views() {
    return shownIn(this.app?.fabric.surfaces.get(this.surfaces.at(-1)!));
  }
  get texts() {
    return textsIn(this.views[0]);
  }

  store(key: string, value: unknown) {
    this.storage.set(`stock-quote-widget/${key}`, JSON.stringify({ version: 1, value }));
  }
  requestsTo(route: string) {
    return this.relay.requests.filter((path) => path.split('?')[0] === route);
  }

  /** The running process, started if there is none. */
  protected process(): Process {
    if (this.app) return this.app;
    const app = createProcess(this.os, this.now, this.problems, (view: View) => {
      if (view.type === 'RNCSafeAreaProvider') app.fabric.send(view, 'topInsetsChange', this.safeArea);
      if (view.props.onLayout) app.fabric.send(view, 'topLayout', { layout: this.safeArea.frame });
    });
    this.app = app;
    app.install(commonModules(this, app));
    app.install(this.modules(app));
    app.run();
    return app;
  }
  protected mount(component = 'main', initialProps = {}) {
    const rootTag = 10 * this.serial++ + 1;
    this.surfaces.push(rootTag);
    this.process().global.RN$AppRegistry.runApplication(component, { rootTag, initialProps, fabric: true });
  }
  protected unmount() {
    this.app!.global.RN$stopSurface(this.surfaces.pop());
  }
  protected setAppState(state: string) {
    if (state !== this.appState) this.app?.emit('appStateDidChange', { app_state: (this.appState = state) });
    this.appState = state;
  }
  /** Timers run in the background for as long as a task is unfinished. */
  protected beginTask(onFinish = (_result: unknown) => {}) {
    this.tasks.set(this.serial, onFinish);
    return this.serial++;
  }
  finishTask(id: number, result?: unknown) {
    this.tasks.get(id)?.(result);
    this.tasks.delete(id);
  }

  /** Time passes with the processor asleep: no timer fires, and the monotonic clock stands still. */
  sleep(ms: number) {
    if (this.app) this.app.clock.setSystemTime(this.now + ms);
    else this.stoppedAt += ms;
  }
  async wait(ms = MOMENT) {
    for (const end = this.now + ms; this.now < end;) {
      await this.app?.clock.tickAsync(Math.min(end - this.now, MOMENT));
      if (this.appState !== 'active' && this.tasks.size === 0) this.sleep(end - this.now);
    }
  }

  async open(url?: string) {
    this.bringUp(url);
    await this.wait();
    return this;
  }
  async leave() {
    this.setAppState('background');
    await this.wait();
  }
  /** The system takes the activity, or the scene, and leaves the process. */
  async destroyScreen() {
    await this.leave();
    this.unmount();
    await this.wait();
  }
  /** The process ends with no warning. */
  kill() {
    this.stoppedAt = this.now;
    Object.assign(this, { app: undefined, appState: 'background', surfaces: [], lastLink: null, alertResponse: null });
    this.tasks.clear();
    this.wakeLocks.clear();
  }

  /** The control with this label or text. */
  control(name: string | RegExp) {
    const matches = (text: string) => (typeof name === 'string' ? text === name : name.test(text));
    const controls = this.views.filter(({ props }) => props.accessible && (props.role || props.accessibilityRole));
    const found = controls.findLast(
      (view) => view.type !== 'RCTText' && [view.props.accessibilityLabel ?? textsIn(view)].flat().some(matches),
    );
    if (!found) throw new Error(`There is no control "${name}" among: ${this.texts.join(' | ')}`);
    return found;
  }
  async send(view: View, event: string, payload?: object) {
    this.app!.fabric.send(view, event, payload);
    await this.wait();
  }
  press(name: string | RegExp) {
    return this.send(this.control(name), 'topClick');
  }

  async setFlightMode(on: boolean) {
    this.connected = !on;
    this.app?.emit('netInfo.networkStatusDidChange', this.connection);
    await this.wait();
  }
  async setTextSize(fontScale: number) {
    this.fontScale = fontScale;
    this.app?.emit('didUpdateDimensions', this.dimensions);
    await this.wait();
  }
  /** A running process hears of the tap before its screen comes up. */
  async tapAlert() {
    this.alertResponse = { actionIdentifier: 'DEFAULT', notification: { request: this.alerts.pop() } };
    this.app?.emitFrom('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', this.alertResponse);
    await this.wait(50);
    await this.open();
  }
  /** Resolves to what the task reports: 1 for success. */
  async runBackgroundTask() {
    let reported: unknown;
    const executionInfo = {
      taskName: this.backgroundTask!.name,
      eventId: this.beginTask((result) => (reported = result)),
    };
    this.process().emitFrom('ExpoTaskManager', 'TaskManager.executeTask', { data: {}, error: null, executionInfo });
    await this.wait();
    return reported;
  }
}
