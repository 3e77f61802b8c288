import { strFromU8 } from "fflate";
import type { Work } from "@/ocean/work";

export type GpxProblem =
  | "unreadable"
  | "tooLarge"
  | "notGpx"
  | "encoding"
  | "cutShort"
  | "damaged"
  | "position"
  | "longText"
  | "empty"
  | "onlyTracks"
  | "tooMany";

/** `detail` is the line at fault, or the limit passed. */
export class GpxError extends Error {
  constructor(
    readonly problem: GpxProblem,
    readonly detail?: number,
  ) {
    super([problem, detail].join(" ").trim());
  }
}

/** `path` holds the open elements' names from the root down, in lower case and without prefixes. */
export type XmlVisitor = {
  open(path: string[], attributes: string, offset: number): void;
  /** Plain text, or CDATA if `literal`. */
  text(text: string, literal: boolean): void;
  close(path: string[]): void;
};

const MAX_DEPTH = 64;
const TAGS_PER_STEP = 256;
const HEAD_BYTES = 16_384;

/** XML is UTF-8 unless it declares otherwise, and older chart programs declare Latin-1. */
export function decodeGpx(bytes: Uint8Array): string {
  const head = strFromU8(bytes.subarray(0, HEAD_BYTES), true);
  if (!/<([\w.-]+:)?gpx\b/i.test(head.replaceAll("\0", ""))) throw new GpxError("notGpx");
  if (/^\s*<\?xml[^>]*encoding=["'](iso-8859-1|latin-?1|windows-1252)["']/i.test(head)) {
    return strFromU8(bytes, true);
  }
  try {
    // As a stream, so that a file cut inside a letter is called cut short.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new GpxError("encoding");
  }
}

export function lineAt(xml: string, offset: number): number {
  return xml.slice(0, offset).split(/\r\n?|\n/).length;
}

const TAG = String.raw`(/?)(?:[\w.-]+:)?([^\s<>/!?:"']+)(?=[\s/>])([^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*)>`;
const CDATA = String.raw`!\[CDATA\[([^]*?)\]\]>`;
// A DOCTYPE that defines entities matches nothing, so none is ever expanded.
const SKIPPED = String.raw`!--[^]*?-->|\?[^]*?\?>|!DOCTYPE[^<>[]*>`;

/**
 * One native match for each tag. With no JIT, fast-xml-parser and saxes take one to two and a half
 * seconds over 5,000 waypoints, since they step through each character in JavaScript.
 */
export function* scanXml(xml: string, visitor: XmlVisitor): Work<void> {
  const token = new RegExp(`([^<]*)<(?:${TAG}|${CDATA}|${SKIPPED})`, "y");
  const path: string[] = [];
  let end = 0;
  for (let count = 1, match; (match = token.exec(xml)); count++) {
    const { 1: text, 2: closing, 3: written, 4: attributes, 5: cdata } = match;
    const offset = end + text.length;
    end = token.lastIndex;
    if (text) visitor.text(text, false);
    if (cdata) visitor.text(cdata, true);
    if (count % TAGS_PER_STEP === 0) yield;
    if (!written) continue;

    const name = written.toLowerCase();
    if (closing ? name !== path[path.length - 1] : path.length === MAX_DEPTH) {
      throw new GpxError("damaged", lineAt(xml, offset));
    }
    if (!closing) {
      path.push(name);
      visitor.open(path, attributes, offset);
    }
    if (closing || attributes.endsWith("/")) {
      visitor.close(path);
      path.pop();
    }
  }
  const stuckAt = xml.indexOf("<", end);
  if (stuckAt >= 0 && /gpx>\s*$/i.test(xml.slice(stuckAt))) {
    throw new GpxError("damaged", lineAt(xml, stuckAt));
  }
  if (stuckAt >= 0 || path.length > 0) throw new GpxError("cutShort");
}

export function attributesOf(written: string): Partial<Record<string, string>> {
  const attribute = /\s([\w:.-]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
  const attributes: Record<string, string> = {};
  for (let match; (match = attribute.exec(written));) {
    attributes[match[1].toLowerCase()] = match[2] ?? match[3];
  }
  return attributes;
}

const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };
const MAX_CODE_POINT = 0x10ffff;

/** A bare ampersand, as people type one, stays as it is. */
export function unescapeXml(text: string): string {
  return text.replace(/&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\da-fA-F]+));/g, (whole, name, number) => {
    if (name) return ENTITIES[name];
    const code = Number(`0${number}`);
    return code <= MAX_CODE_POINT ? String.fromCodePoint(code) : whole;
  });
}

const ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

/** Drops the control characters, which XML cannot hold in any form. */
export function escapeXml(text: string): string {
  return text.replace(/[&<>]|[^\t\n\r -\ufffd]/g, (character) => ESCAPES[character] ?? "");
}
