/** The chunks of each temporary file, by path. */
export const temporaryFiles = new Map<string, Uint8Array[]>();
