export function startAlerts(): void {}
