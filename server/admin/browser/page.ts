import { UPLOAD_LIMITS } from "@server/content/inputs/problems";
import type { Words } from "../words/en";

// Files in this folder run in the editor's browser. They put text in a page only as `textContent`.

export const WORDS: Words["tools"] & Words["problems"] = JSON.parse(document.body.dataset.words!);

export function byId<T extends HTMLElement = HTMLInputElement>(id: string): T {
  return document.getElementById(id) as T;
}

export function withFigure(text: string, figure: number | string): string {
  return text.replace("{}", String(figure));
}

export function tell(note: HTMLElement, text: string, isFault = false): void {
  note.textContent = text;
  note.classList.toggle("error", isFault);
}

/** Sets fields as if they were typed, so that the draft is kept. */
export function setFields(values: Record<string, string>): void {
  for (const [name, value] of Object.entries(values)) byId(name).value = value;
  byId("record").dispatchEvent(new Event("input"));
}

/** Fetches JSON, posting `body` if there is one. It rejects with a message for the editor. */
export async function call<T>(address: string, body?: BodyInit): Promise<T> {
  const reply = await fetch(address, {
    method: body ? "POST" : "GET",
    headers: { "x-form-token": byId("formToken").value },
    body,
  }).catch(() => null);
  if (reply?.redirected || reply?.status === 401 || reply?.status === 403) {
    throw new Error(WORDS.signedOut);
  }
  const answer = await reply?.json().catch(() => null);
  if (!reply?.ok || !answer) throw new Error(answer?.error ?? WORDS.unreachable);
  return answer;
}

/** Sends the file that is chosen in `input`, and reports under it. */
export function onUpload<T>(
  input: HTMLInputElement,
  address: string,
  take: (answer: T) => void,
): void {
  const note = byId(`${input.id}-note`);
  input.addEventListener("change", async () => {
    const [file] = input.files ?? [];
    if (!file) return;
    // Or choosing the same file again, after a failure, would do nothing.
    input.value = "";
    if (file.size > UPLOAD_LIMITS.fileMb * 1e6) return tell(note, WORDS.fileTooLarge, true);

    const waiting = [input, byId("proceed")];
    tell(note, WORDS.uploading);
    waiting.forEach((control) => (control.disabled = true));
    try {
      take(await call<T>(address, new Blob([file], { type: "application/octet-stream" })));
      tell(note, file.name);
    } catch (error) {
      tell(note, (error as Error).message, true);
    }
    waiting.forEach((control) => (control.disabled = false));
  });
}
