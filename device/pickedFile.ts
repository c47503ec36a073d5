export interface PickedFile {
  name: string;
  /** In bytes. Check it first: a file past the roster limit is not read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}
