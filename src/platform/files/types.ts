export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * A download into the grid folder. It arrives as one or more pieces, each a file named for its
 * offset, and the pieces on disk when it stops are there to resume from. Native downloads hide the
 * reply's status and `Content-Range`, so only a checksum can say that the pieces are the right ones.
 */
export type Transfer = {
  url: string;
  /** The first byte wanted. */
  from: number;
  /** The whole file's length. */
  size: number;
  pieceName(offset: number): string;
  /** Whether iOS may finish it while the app is suspended, over whatever network it then has. */
  mayRunUnattended(): boolean;
  signal: AbortSignal;
  /** Counts the bytes of this transfer alone. */
  onProgress(received: number): void;
};

/** The server answered with a status outside 2xx. */
export class TransferRefused extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status}`);
  }
}

/** The folder that holds the grids, by file name. */
export type GridFolder = {
  listFiles(): Promise<string[]>;
  /** 0 for a file that is gone. */
  fileSize(name: string): Promise<number>;
  readFile(name: string): Promise<Bytes>;
  writeFile(name: string, bytes: Bytes): Promise<void>;
  removeFile(name: string): Promise<void>;
  freeBytes(): Promise<number>;
};
