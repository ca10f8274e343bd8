export const readFile = async (uri: string) => (await fetch(uri)).arrayBuffer();

/** A browser has no document directory; its HTTP cache does that job. */
export const copies = undefined;
