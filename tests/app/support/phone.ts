interface Activity {
  props: string;
  url: string;
  staleDate?: number;
  state: 'active' | 'ended' | 'dismissed';
  updates: number[];
}

const newWidget = () => ({ layout: '', reloads: 0, timeline: [] as { timestamp: number; props: object }[] });

function newPhone() {
  return {
    widget: newWidget(),
    largeWidget: newWidget(),
    activityLayout: '',
    activities: [] as Activity[],
    activitiesAllowed: true,
    tasks: new Map<string, () => Promise<unknown>>(),
    scheduled: undefined as { name: string } | undefined,
  };
}

/** What the system keeps outside the app's process: the app group, Live Activities and tasks. New for each test. */
export const phone = {} as ReturnType<typeof newPhone>;

export function resetPhone() {
  Object.assign(phone, newPhone());
}
