import PQueue from 'p-queue';

import { SECOND } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { within } from '../cache/within';
import type { Runtime } from '../runtime';

/** On a slow portal, more would only pile up and time out together. */
const MOST_CALLS_UNDER_WAY = 30;
/** With more requests waiting than this, an address is asking for more than phones do. */
const MOST_WAITING_REQUESTS = 4;
/** Its requests then keep a place for their first call alone: this one, or the next on a connection that has waited before. */
const GREEDY_PLACE = 7;
/** Fetching ahead takes every third place, so it yields to phones and a greedy address cannot stop it. */
const AHEAD_STRIDE = 3;
/** After this long a list waits only for its first call and those under way. */
const WAIT_FOR_QUEUE = 1.2 * SECOND;
/** For a call that nobody waits for any more. */
const LAST_PLACE = Number.MAX_SAFE_INTEGER;
/** Relays share the rate over windows of this many seconds. First places may take one second's worth more. */
const SHARED_SECONDS = 3;
const SPENT_BY_OTHERS = new Error('other relays have spent the budget');

/** One portal call for one stock. */
export interface StockCall {
  cache: Pick<LastGood<unknown>, 'name' | 'isDue' | 'pull' | 'refresh' | 'unavailable'>;
  key: string;
  /** Called when its value may have changed. */
  changed?(): void;
}

/** Caps the calls that cost one per stock. Lists are served side by side: every list's first call, then every second. */
export interface CallBudget {
  /** Loads what is due for a request from that address, and waits for it at most `waitMs`. */
  load(calls: StockCall[], address: string, waitMs: number, connection?: object): Promise<void>;
  /** The same for calls that no request is waiting for. Only as many are queued as can start in that time. */
  loadAhead(calls: StockCall[], waitMs: number): Promise<void>;
  /** The load, if it can be under way at once. */
  loadIfIdle(call: StockCall): Promise<void> | null;
  stop(): void;
}

interface Turn {
  id: string;
  /** One from each list that is waiting for it. */
  priorities: Set<number>;
  hasStarted: boolean;
  done: Promise<void>;
}

/** One asker's calls. Those that have not started take the given places in the queue, in order. */
interface List {
  moveTo(places: number[]): void;
  waitAt(places: number[], waitMs: number): Promise<void>;
}

export function createCallBudget({ settings: { stockCallRate }, store }: Runtime): CallBudget {
  const queue = new PQueue({ interval: SECOND, intervalCap: stockCallRate, concurrency: MOST_CALLS_UNDER_WAY });
  const turns = new Map<string, Turn>();
  const waitingLists = new Map<string, Set<List>>();
  const haveWaited = new WeakSet<object>();
  let lists = 1;

  const idOf = ({ cache, key }: StockCall): string => `${cache.name}:${key}`;
  const allDone = (some: Turn[]): Promise<unknown> => Promise.all(some.map(({ done }) => done));
  const priorityOf = ({ priorities }: Turn): number => Math.max(-LAST_PLACE, ...priorities);

  async function take(turn: Turn, { cache, key, changed }: StockCall): Promise<void> {
    turn.hasStarted = true;
    await cache.refresh(key, async () => {
      const limit = stockCallRate * (SHARED_SECONDS + (priorityOf(turn) > -1 ? 1 : 0));
      if (!(await store.peers.spend('per-stock-calls', limit, SHARED_SECONDS * SECOND))) throw SPENT_BY_OTHERS;
    });
    turns.delete(turn.id);
    changed?.();
  }

  function turnOf(call: StockCall): Turn {
    const id = idOf(call);
    const queued = turns.get(id);
    if (queued) return queued;
    const turn: Turn = { id, priorities: new Set(), hasStarted: false, done: Promise.resolve() };
    turns.set(id, turn);
    turn.done = queue.add(() => take(turn, call), { id, priority: priorityOf(turn) });
    return turn;
  }

  function reorder(turn: Turn, change: 'add' | 'delete', priority: number): void {
    turn.priorities[change](priority);
    if (!turn.hasStarted) queue.setPriority(turn.id, priorityOf(turn));
  }

  /** What another relay has loaded costs no turn. */
  async function stillDue(calls: StockCall[]): Promise<StockCall[]> {
    const due = calls.filter(({ cache, key }) => cache.isDue(key));
    const keysOf = (cache: StockCall['cache']): string[] =>
      due.flatMap((call) => (call.cache === cache ? call.key : []));
    await Promise.all([...new Set(due.map(({ cache }) => cache))].map((cache) => cache.pull(keysOf(cache))));
    return due.filter(({ cache, key, changed }) => cache.isDue(key) || changed?.());
  }

  function listOf(calls: StockCall[]): List {
    // Within a place the newest list goes first, so a phone never stands behind a flood that came before it.
    const age = 1 / ++lists;
    const own = calls.map(turnOf);
    let held: { turn: Turn; priority: number }[] = [];

    function moveTo(places: number[]): void {
      for (const { turn, priority } of held) reorder(turn, 'delete', priority);
      held = own
        .filter(({ hasStarted }) => !hasStarted)
        .slice(0, places.length)
        .map((turn, index) => ({ turn, priority: -(places[index]! + age) }));
      for (const { turn, priority } of held) reorder(turn, 'add', priority);
    }

    async function waitAt(places: number[], waitMs: number): Promise<void> {
      moveTo(places);
      const underWay = (): Turn[] => own.filter(({ hasStarted }, index) => hasStarted || index === 0);
      await within(
        waitMs,
        within(WAIT_FOR_QUEUE, allDone(own)).then(() => allDone(underWay())),
      );
      moveTo([]);
    }

    return { moveTo, waitAt };
  }

  return {
    async load(calls, address, waitMs, connection = {}) {
      const due = await stillDue(calls);
      if (due.length === 0) return;
      const [list, waiting] = [listOf(due), waitingLists.get(address) ?? new Set<List>()];
      const isGreedy = waiting.size >= MOST_WAITING_REQUESTS;
      if (waiting.size === MOST_WAITING_REQUESTS) waiting.forEach((earlier) => earlier.moveTo([GREEDY_PLACE + 1]));
      waitingLists.set(address, waiting.add(list));
      const places = isGreedy ? [GREEDY_PLACE + (haveWaited.has(connection) ? 1 : 0)] : [...due.keys()];
      haveWaited.add(connection);
      await list.waitAt(places, waitMs);
      waiting.delete(list);
      if (waiting.size === 0) waitingLists.delete(address);
    },
    async loadAhead(calls, waitMs) {
      const due = (await stillDue(calls)).slice(0, Math.ceil((stockCallRate * waitMs) / SECOND));
      await listOf(due).waitAt(
        due.map((_call, index) => 1 + index * AHEAD_STRIDE),
        waitMs,
      );
    },
    loadIfIdle(call) {
      const turn = queue.size === 0 && call.cache.isDue(call.key) ? turnOf(call) : turns.get(idOf(call));
      return turn?.hasStarted ? turn.done : null;
    },
    stop: () => queue.pause(),
  };
}
