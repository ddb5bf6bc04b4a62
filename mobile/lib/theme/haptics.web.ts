function nothing(): void {}

/** A browser can only buzz, which is too coarse for a tick. */
export const haptics = { tick: nothing, success: nothing, error: nothing };
