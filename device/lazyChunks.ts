/** A phone has one bundle, with nothing to fetch. */
export function loadSharedChunkOnDemand(): void {}
