export function startGlances(): void {}
