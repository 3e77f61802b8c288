import { File, type DownloadTaskOptions } from "expo-file-system";
import { AppState, Platform } from "react-native";
import { gridFolder } from "./folder";
import { TransferRefused, type Transfer } from "./types";

// iOS hands over a reply only once it is whole, so a cut costs the piece under way.
// Android writes as bytes arrive, and takes the file in one request.
const IOS_PIECE_BYTES = 256 * 1024;

type PieceOptions = DownloadTaskOptions & { signal: AbortSignal };

function downloadPiece(url: string, piece: File, options: PieceOptions): Promise<unknown> {
  return new Promise((resolve, reject) => {
    // On Android a task that is cancelled between two reads never settles.
    options.signal.addEventListener("abort", () => reject(new Error("The download was stopped")));
    File.createDownloadTask(url, piece, options)
      .downloadAsync()
      .then(resolve, (error: Error) => {
        const status = /HTTP (\d{3})/.exec(error.message)?.[1];
        reject(status ? new TransferRefused(Number(status)) : error);
      });
  });
}

export async function transfer(request: Transfer): Promise<void> {
  const { url, from, size, signal } = request;
  const onIos = Platform.OS === "ios";
  const shouldHandOver = (): boolean =>
    onIos && request.mayRunUnattended() && AppState.currentState !== "active";

  for (let start = from; start < size;) {
    // A suspended app cannot ask for the next piece, so the system is given all that is left.
    const handedOver = shouldHandOver();
    const end = onIos && !handedOver ? Math.min(size, start + IOS_PIECE_BYTES) : size;
    const piece = new File(gridFolder(), request.pieceName(start));
    const before = start - from;
    const changingHands = new AbortController();
    const appState = AppState.addEventListener("change", () => {
      if (handedOver ? !request.mayRunUnattended() : shouldHandOver()) changingHands.abort();
    });
    try {
      await downloadPiece(url, piece, {
        headers: end - start < size ? { Range: `bytes=${start}-${end - 1}` } : {},
        sessionType: handedOver ? "background" : "foreground",
        signal: AbortSignal.any([signal, changingHands.signal]),
        onProgress: ({ bytesWritten }) => request.onProgress(before + bytesWritten),
      });
      if (piece.size !== end - start) return;
      start = end;
    } catch (error) {
      if (signal.aborted || !changingHands.signal.aborted) throw error;
    } finally {
      appState.remove();
    }
  }
}
