export function startAlerts(): void {}
export async function checkAlerts(): Promise<void> {}
