export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Halves round away from zero, so a fall rounds like the same rise. Never returns −0. */
export function roundTo(value: number, places = 0): number {
  if (Number.isInteger(value) && places >= 0) return value + 0;
  const scale = 10 ** places;
  // Twelve digits drop binary noise: 1.005 × 100 is 100.49999999999999.
  const scaled = Number((Math.abs(value) * scale).toPrecision(12));
  return (Math.sign(value) * Math.round(scaled)) / scale + 0;
}

export function percentChange(from: number, to: number): number {
  return ((to - from) / from) * 100;
}
