import { defineMessages } from './define';

/** What Today and Flows share. */
export const overviewMessages = defineMessages(
  {
    asOf: (when: string) => `${when} 기준`,
    atClose: (day: string) => `${day} 마감`,
    emptyTitle: '아직 집계된 수치가 없습니다',
    emptyHint: '자료가 들어오면 자동으로 표시됩니다.',
    points: '%p',
  },
  {
    asOf: (when) => `As of ${when}`,
    atClose: (day) => `${day} close`,
    emptyTitle: 'No figures yet',
    emptyHint: 'They will appear here as soon as they are published.',
    points: 'pp',
  },
);
