import { feedProbes } from './feedProbes';
import { marketProbes } from './marketProbes';
import { startCheck, type Probe } from './probe';
import { stockProbes } from './stockProbes';
import type { Clock } from '../../src/clock';
import { messageOf } from '../../src/errors';
import { createDownload } from '../../src/providers/download';
import { loadFeeds } from '../../src/providers/feeds';
import { createPortal } from '../../src/providers/portal/client';
import type { Settings } from '../../src/settings';

export interface Finding {
  source: string;
  /** `MISMATCH` when the reply could be read only in part, or does not look right. */
  result: 'ok' | 'MISMATCH' | 'FAILED';
  detail: string;
}

async function examine([source, probe]: [string, Probe]): Promise<Finding> {
  const warnings = new Set<string>();
  try {
    const read = await probe((problem) => warnings.add(problem));
    if (warnings.size === 0) return { source, result: 'ok', detail: read };
    return { source, result: 'MISMATCH', detail: `${[...warnings].join('; ')}. Read: ${read}` };
  } catch (error) {
    return { source, result: 'FAILED', detail: messageOf(error) };
  }
}

/** Calls each source once. Nothing is stored. */
export async function checkSources(settings: Settings, clock: Clock): Promise<Finding[]> {
  const feeds = loadFeeds(settings.feedsFile);
  const download = createDownload(clock);
  const check = startCheck(createPortal(download, clock, settings.portalUrl), clock.now());
  const examineAll = (probes: Record<string, Probe>): Promise<Finding[]> =>
    Promise.all(Object.entries(probes).map(examine));
  // The feeds come afterwards, so that they cannot use up the portal calls' short time limit.
  const ofPortal = await examineAll({ ...stockProbes(check), ...marketProbes(check) });
  return [...ofPortal, ...(await examineAll(feedProbes(download, feeds, clock.now())))];
}

export const countProblems = (findings: Finding[]): number => findings.filter(({ result }) => result !== 'ok').length;

export function formatFindings(findings: Finding[]): string {
  const rows = [{ source: 'SOURCE', result: 'RESULT', detail: 'WHAT WAS READ' }, ...findings];
  const width = Math.max(...rows.map(({ source }) => source.length));
  // Part of a detail is a source's own text, which must not steer the terminal.
  const lines = rows.map(
    ({ source, result, detail }) => `${source.padEnd(width)}  ${result.padEnd(8)}  ${detail.replace(/\p{Cc}+/gu, ' ')}`,
  );
  const problems = countProblems(findings);
  const verdict =
    problems === 0
      ? `All ${findings.length} sources were read. Compare a few of the figures with a broker’s.`
      : `${problems} of ${findings.length} sources failed or did not match.`;
  return `${lines.join('\n')}\n\n${verdict}`;
}
