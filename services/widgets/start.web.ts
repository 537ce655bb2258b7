/** A browser has no widgets, live card or background task. */
export function startWidgetsAndCard(): void {}
