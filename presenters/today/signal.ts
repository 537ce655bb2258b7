import { oldestOf, type Age } from '@/domain/age';
import {
  contributions,
  directionOf as directionOfScore,
  kospiScore,
  SCORE_INPUTS,
  type Points,
  type ScoreInput,
  type ScoreInputs,
} from '@/domain/indicators';
import { dayPartAt, lastOpenedDay } from '@/domain/overview';
import { kstDate } from '@/domain/time';
import { todayMessages, type Clause } from '@/locales/today';

import { directionOf, formatDay, formatPercent, formatSigned } from '../format';
import { presentFigure, type CardText, type FigureText } from '../overview';
import { linkTo, usNote } from './markets';
import { ON_RECORD, type BriefView } from './view';

/** A move of less than this many percent reads as none. */
const BARELY = 0.1;

export interface InputText extends FigureText {
  /** What it gave the score. Null without a score. */
  points: FigureText | null;
}

/** Its figures are the score, then its inputs. */
export interface SignalText extends CardText<[FigureText, ...InputText[]]> {
  /** Up, Flat or Down; null without a score. */
  direction: string | null;
  /** Says so when it is not for this morning's open. */
  timing: string;
  sentence: string;
  footnote: string | null;
  /** What it was, to stand beside the market once that has opened. */
  beside: FigureText | null;
}

/** REWORKED: the bell has rung, the relay kept no signal from then, and the exchange rate has moved on since. */
type Timing = 'TODAY' | 'NEXT' | 'PAST' | 'REWORKED';

function timingOfLive({ brief: { usDate }, ages, now }: BriefView): Timing {
  const opened = lastOpenedDay(now);
  const isTradedOn = usDate === null || usDate < opened;
  if (opened === kstDate(now)) return isTradedOn ? 'REWORKED' : 'NEXT';
  // After a US holiday the latest session is one that Korea has traded on, and it is still the latest.
  if (usDate !== null && isTradedOn && ages.us.state !== 'CURRENT') return 'PAST';
  return dayPartAt(now) === 'BEFORE_OPEN' ? 'TODAY' : 'NEXT';
}

function signalIn(view: BriefView): {
  inputs: ScoreInputs;
  us: Age;
  fx: Age;
  note: string;
  timing: Timing;
  hasScore: boolean;
} {
  const { brief, ages, now, language } = view;
  const opening = brief.openingSignal;
  if (opening?.date === kstDate(now) && opening.date === lastOpenedDay(now)) {
    const note = todayMessages[language].us.closed(formatDay(opening.usDate));
    return { inputs: opening, us: ON_RECORD, fx: ON_RECORD, note, timing: 'PAST', hasScore: true };
  }
  const inputs = { spxPct: brief.spxPct, soxPct: brief.semi.soxPct, fxPct: brief.fxPct };
  const note = usNote(brief.usDate, ages.us, view);
  return { inputs, us: ages.us, fx: ages.fx, note, timing: timingOfLive(view), hasScore: brief.kospiScore !== null };
}

/** It names the two inputs that gave the most points, either way. */
function sentenceOf(inputs: ScoreInputs, points: Points, { language }: BriefView): string {
  const t = todayMessages[language].signal;
  const clauseOf = (input: ScoreInput): Clause => {
    const pct = inputs[`${input}Pct`]!;
    return { input, way: Math.abs(pct) < BARELY ? 'flat' : directionOf(pct), size: formatPercent(Math.abs(pct)) };
  };
  const clauses = [...SCORE_INPUTS].sort((a, b) => Math.abs(points[b]) - Math.abs(points[a])).map(clauseOf);
  return clauses.every(({ way }) => way === 'flat') ? t.quiet : t.sentence(clauses[0]!, clauses[1]!);
}

/** The score is worked out from the inputs that are shown, so the two cannot disagree. */
export function presentSignal(view: BriefView): SignalText {
  const { gone } = view.brief;
  const t = todayMessages[view.language].signal;
  const { inputs, us, fx, note, timing, hasScore } = signalIn(view);
  const value = hasScore ? kospiScore(inputs) : null;
  const points = value === null ? null : contributions(inputs);
  const direction = value === null ? null : t.name[directionOfScore(value)!];
  const derived = { age: oldestOf([us, fx]), format: formatSigned };
  const tone = directionOfScore(value) === 'FLAT' ? 'text' : undefined;
  const score = presentFigure({ ...derived, label: t.score, value, tone, reason: gone.kospiScore }, view);

  const sources = {
    sox: { age: us, reason: gone.spxPct },
    spx: { ...linkTo('SP500', view), age: us, reason: gone.spxPct },
    fx: { ...linkTo('USDKRW', view), age: fx, reason: gone.fxPct },
  };
  const rows = SCORE_INPUTS.map((input) => ({
    ...presentFigure(
      { ...sources[input], label: t.input[input], hint: t.weight[input], value: inputs[`${input}Pct`] },
      view,
    ),
    points: points && presentFigure({ ...derived, label: t.score, value: points[input], unit: t.points }, view),
  }));
  const isPast = timing === 'PAST' || timing === 'REWORKED';
  return {
    title: t.title,
    note,
    figures: [score, ...rows],
    direction,
    timing: t.timing[timing],
    sentence: points ? sentenceOf(inputs, points, view) : t.noScore,
    footnote: points && timing === 'REWORKED' ? t.reworked : null,
    beside:
      isPast && direction
        ? { ...score, label: t.title, hint: t.beside[timing], text: `${direction} ${score.text}` }
        : null,
  };
}
