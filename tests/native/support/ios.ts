import { modifierOf, nodesOf, renderLayout, textsOf } from '@/tests/support/widgetRuntime';

import { inert } from './modules';
import { Phone } from './phone';
import type { Process } from './process';

const KINDS = { Small: 'QuoteWidget', Medium: 'QuoteWidget', Lock: 'QuoteWidget', Large: 'LargeQuoteWidget' };

/** UserDefaults takes no null, at any depth. */
const storable = (value) => value != null && (typeof value !== 'object' || Object.values(value).every(storable));

/** After ExpoAppSceneDelegate.swift and the Swift of expo-linking and expo-widgets. */
export class IPhone extends Phone {
  readonly os = 'ios';
  /** What the app group holds for each kind of widget. */
  appGroup: Record<string, { layout: string; timeline: { timestamp: number; props: object }[] }> = {};
  activities: { layout: string; props: string; url: string; staleDate?: number }[] = [];

  protected modules(app: Process) {
    const reactNativeVersion = { major: 0, minor: 86, patch: 3, prerelease: null };
    const system = { forceTouchAvailable: false, osVersion: '27.0', systemName: 'iOS', interfaceIdiom: 'phone' };
    const turbo = {
      PlatformConstants: { getConstants: () => ({ isTesting: false, reactNativeVersion, ...system }) },
      ...inert('NativeAnimatedTurboModule LinkingManager KeyboardObserver'),
    };
    const classOf = (methodsOf) =>
      function (name: string, layout: string) {
        return app.sharedObject('ExpoWidgets', methodsOf(name, layout));
      };
    const handleOf = (activity) =>
      app.sharedObject('ExpoWidgets', {
        update: (props, staleDate) => void Object.assign(activity, { props, staleDate }),
        end: () => void (this.activities = this.activities.filter((other) => other !== activity)),
      });

    const Widget = classOf((kind, layout) => {
      const saved = (this.appGroup[kind] = { timeline: this.appGroup[kind]?.timeline ?? [], layout });
      return {
        getTimeline: () => structuredClone(saved.timeline),
        updateTimeline: (entries) => {
          if (!storable(entries)) this.problems.push('Attempt to insert non-property list object');
          saved.timeline = structuredClone(entries);
        },
      };
    });
    const LiveActivityFactory = classOf((_name, layout) => ({
      getInstances: () => this.activities.map(handleOf),
      start: (props, url, staleDate) => {
        if (this.appState !== 'active') throw new Error('Target is not foreground');
        this.activities.push({ layout, props, url, staleDate });
        return handleOf(this.activities.at(-1));
      },
    }));
    return {
      turbo,
      expo: {
        ExpoGlassEffect: { isLiquidGlassAvailable: true, ViewPrototypes: {} },
        ExpoWidgets: { Widget, LiveActivityFactory, widgetsDirectory: null },
      },
    };
  }

  protected bringUp(url?: string) {
    this.lastLink = url ?? this.lastLink;
    if (url) this.app?.emit('url', { url });
    this.setAppState('active');
    if (this.surfaces.length === 0) this.mount();
  }

  /** A swipe in the app switcher. Widgets and the card stay. */
  forceQuit() {
    this.kill();
  }

  /** The widget replays its timeline. Its own requests are in Swift, and are not run. */
  async addWidget(size: keyof typeof KINDS) {
    const widgetFamily = size === 'Lock' ? 'accessoryRectangular' : `system${size}`;
    const draw = () => {
      const { layout, timeline } = this.appGroup[KINDS[size]];
      const { timestamp, props } = timeline.findLast((entry) => entry.timestamp <= this.now)!;
      return renderLayout(layout, props, { widgetFamily, timestamp, widgetContentMargins: {} });
    };
    return {
      get tree() {
        return draw();
      },
      get texts() {
        return textsOf(draw());
      },
      get links() {
        const rows = nodesOf(draw()).flatMap(({ props }) => props.destination ?? []);
        return rows.length > 0 ? rows : [modifierOf(draw(), 'widgetURL')?.url as string];
      },
    };
  }

  get cardText() {
    const [activity] = this.activities;
    if (!activity) return undefined;
    const isStale = this.now >= (activity.staleDate ?? Infinity);
    return textsOf(renderLayout(activity.layout, JSON.parse(activity.props), { isStale }).banner).join(' ');
  }
  tapCard() {
    return this.open(this.activities[0].url);
  }
}
