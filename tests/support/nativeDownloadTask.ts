import { Platform } from "react-native";
import { disk } from "./disk";

/** Every task started, with the options that reached the native side. */
export const nativeTasks: { url: string; headers: object; sessionType: string }[] = [];

/** After FileSystemDownloadTask.swift and .kt in expo-file-system 57, over the global `fetch`. */
export class FileSystemDownloadTask {
  listeners = new Set<(progress) => void>();
  call = new AbortController();

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  cancel() {
    this.call.abort();
  }

  async start(url, to, options) {
    nativeTasks.push({ url, ...options });
    try {
      const response = await fetch(url, { headers: options.headers, signal: this.call.signal });
      await (Platform.OS === "ios" ? this.onIos(response, to) : this.onAndroid(response, to));
      return to.uri;
    } catch (error) {
      if (!this.call.signal.aborted) throw new Error(`Unable to download a file: ${error.message}`);
      // Android's read loop returns on a cancel without settling the promise.
      if (Platform.OS === "android") return new Promise(() => {});
      throw new Error("Download was cancelled");
    }
  }

  async read(response, take) {
    const reader = response.body.getReader();
    let bytesWritten = 0;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      take(next.value);
      bytesWritten += next.value.length;
      this.listeners.forEach((listener) => listener({ bytesWritten, totalBytes: -1 }));
    }
  }

  /** The body goes to the system's own file, and is moved into place only once whole and 2xx. */
  async onIos(response, to) {
    const chunks = [];
    await this.read(response, (chunk) => chunks.push(chunk));
    if (!response.ok) throw new Error(`server returned HTTP ${response.status}`);
    disk.write(to.uri, Buffer.concat(chunks));
  }

  async onAndroid(response, to) {
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    disk.write(to.uri, new Uint8Array());
    await this.read(response, (chunk) => disk.write(to.uri, chunk, { append: true }));
  }
}
