import type { Age } from '@/domain/age';
import type { TodayBrief } from '@/domain/contract';
import type { BriefAges } from '@/domain/overview';

import type { Reader } from '../overview';

/** What each card of Today is made from. */
export interface BriefView extends Reader {
  brief: TodayBrief;
  ages: BriefAges;
}

/** The age of what was fixed at a stated moment and is shown as such, like the signal at the bell. */
export const ON_RECORD: Age = { state: 'CURRENT', readAt: null, until: Infinity };
