import { writeFile } from "./folder.web";
import { TransferRefused, type Bytes, type Transfer } from "./types";

// The browser keeps a file only once it is closed, so a closed tab costs the piece under way.
const PIECE_BYTES = 256 * 1024;

export async function transfer(request: Transfer): Promise<void> {
  const { url, from, size, signal } = request;
  const response = await fetch(url, {
    signal,
    headers: from > 0 ? { Range: `bytes=${from}-${size - 1}` } : {},
    // A grid's URL may be cached for ever, and a retry must not be given the same bad copy.
    cache: "no-store",
  });
  if (!response.ok || !response.body) throw new TransferRefused(response.status);

  const reader = response.body.getReader();
  const unsaved: Bytes[] = [];
  let received = 0;
  let saved = 0;
  async function savePiece(): Promise<void> {
    const name = request.pieceName(from + saved);
    saved = received;
    await writeFile(name, new Blob(unsaved.splice(0)));
  }

  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      unsaved.push(next.value);
      received += next.value.length;
      request.onProgress(received);
      if (received - saved >= PIECE_BYTES) await savePiece();
    }
  } finally {
    if (received > saved) await savePiece();
  }
}
