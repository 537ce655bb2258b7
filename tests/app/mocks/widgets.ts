// The native side of expo-widgets and of the background task, after their Swift sources. Their JavaScript is real.
import { phone as mockPhone, resetPhone } from '../support/phone';

jest.mock('expo-widgets/build/ExpoWidgets', () => {
  const storable = (value: unknown): boolean =>
    value != null && (typeof value !== 'object' || Object.values(value).every(storable));

  class Widget {
    saved: typeof mockPhone.widget;
    constructor(name: string, layout: string) {
      this.saved = Object.assign(name === 'QuoteWidget' ? mockPhone.widget : mockPhone.largeWidget, { layout });
    }
    updateTimeline(entries: typeof mockPhone.widget.timeline) {
      if (!storable(entries)) throw new Error('Attempt to insert non-property list object');
      this.saved.timeline = JSON.parse(JSON.stringify(entries));
      this.saved.reloads++;
    }
    getTimeline = () => this.saved.timeline;
  }

  function handleOf(activity: (typeof mockPhone.activities)[number]) {
    const find = () => {
      if (activity.state === 'dismissed') throw new Error('Live Activity not found');
      return activity;
    };
    return {
      async update(props: string, staleDate?: number) {
        Object.assign(find(), { props, staleDate }).updates.push(Date.now());
      },
      async end(policy: string) {
        find().state = policy === 'immediate' ? 'dismissed' : 'ended';
      },
    };
  }

  class LiveActivityFactory {
    constructor(_name: string, layout: string) {
      mockPhone.activityLayout = layout;
    }
    start(props: string, url: string, staleDate?: number) {
      if (!mockPhone.activitiesAllowed) throw new Error('Live Activities are not supported');
      mockPhone.activities.push({ props, url, staleDate, state: 'active', updates: [Date.now()] });
      return handleOf(mockPhone.activities.at(-1)!);
    }
    getInstances = () => mockPhone.activities.filter(({ state }) => state === 'active').map(handleOf);
  }

  return { Widget, LiveActivityFactory };
});

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockPhone.tasks.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string, options: object) => void (mockPhone.scheduled = { name, ...options }),
}));

beforeEach(resetPhone);
