/** A phone has no address bar: a new navigator starts at its first screen by itself. */
export function forgetScreenAddress(): void {}
