import { EXPO_CLI, QUIET_EXPO } from '@/scripts/expo';

import { runToEnd, type Place } from './commands';

export async function expo(command: string, { cwd, env }: Place = {}) {
  const { status, stdout, stderr } = await runToEnd([process.execPath, EXPO_CLI, ...command.split(' ')], {
    cwd,
    env: { ...QUIET_EXPO, CI: '1', ...env },
  });
  return { status, printed: stdout + stderr };
}
