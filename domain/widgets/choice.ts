/** How many stocks each size of widget has room for. */
export const WIDGET_ROWS = { small: 1, medium: 4, large: 10, lockScreen: 1 };
export type WidgetSize = keyof typeof WIDGET_ROWS;

/** The codes chosen for each widget: by its id on Android, and by its size on iOS. */
export type WidgetChoices = Record<string, string[] | undefined>;

/**
 * What a widget shows, in the list's order: its chosen stocks, or with no choice the first that fit.
 * The top of the list stands in for a chosen stock that has been deleted.
 */
export function stocksOn<Stock extends { code: string }>(
  size: WidgetSize,
  list: Stock[],
  chosen: string[] = [],
): Stock[] {
  const isChosen = ({ code }: Stock): boolean => chosen.includes(code);
  const room = Math.min(chosen.length || Infinity, WIDGET_ROWS[size]);
  const shown = [...list.filter(isChosen), ...list.filter((stock) => !isChosen(stock))].slice(0, room);
  return list.filter((stock) => shown.includes(stock));
}

/** The part of the list that some widget can show. */
export function stocksOnAny<Stock extends { code: string }>(list: Stock[], choices: WidgetChoices): Stock[] {
  const chosen = Object.values(choices).flat();
  return list.filter(({ code }, index) => index < WIDGET_ROWS.large || chosen.includes(code));
}
