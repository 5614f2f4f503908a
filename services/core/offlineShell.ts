/** Keeps the app itself on the device, so that it opens without its server. A phone has it installed already. */
export function keepAppOnDevice(): void {}
