import { kstInstant } from '@/domain/time';
import type { CardText } from '@/presenters/overview';
import { createStandIn } from '@/server/stand-in/standIn';

export const at = (time: string, date = '2026-09-30') => kstInstant(date, time);

export async function replyTo(path: string, time: number) {
  return JSON.parse((await createStandIn(() => time).answer(path)).body);
}

/** Each figure as its name, its text and its mark. */
export const linesOf = ({ figures }: CardText) =>
  figures.map(({ label, text, age }) => `${label} ${text}${age.note ? ` (${age.note})` : ''}`);
