/** A browser has no widgets, live card or background task. */
export function startGlances(): void {}
