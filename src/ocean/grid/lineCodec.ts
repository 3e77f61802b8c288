import type { Box } from "./box";
import { corrupt } from "./errors";
import { encodeVarints, unzigzag, VarintReader, zigzag } from "./varints";

/** A line as stored: whole numbers that describe it, and x, y, x, y… in line units. */
export type Trace = { facts: number[]; path: number[]; box: Box };

export const MAX_TRACE_POINTS = 256;

export function traceOf(facts: number[], path: number[]): Trace {
  let [left, top] = path;
  let [right, bottom] = path;
  for (let at = 2; at < path.length; at += 2) {
    const x = path[at];
    const y = path[at + 1];
    if (x < left) left = x;
    else if (x > right) right = x;
    if (y < top) top = y;
    else if (y > bottom) bottom = y;
  }
  return { facts, path, box: { left, top, right, bottom } };
}

export function encodeTraces(traces: Trace[], { left, top }: Box): Uint8Array {
  return encodeVarints(
    traces.flatMap(({ facts, path }) => [
      ...facts,
      path.length / 2,
      path[0] - left,
      path[1] - top,
      ...path.slice(2).map((coordinate, at) => zigzag(coordinate - path[at])),
    ]),
  );
}

export function decodeTraces(chunk: Uint8Array, { left, top }: Box, factCount: number): Trace[] {
  const reader = new VarintReader(chunk);
  const traces: Trace[] = [];
  while (!reader.done) {
    const facts = [];
    while (facts.length < factCount) facts.push(reader.next());
    const points = reader.next();
    if (points < 2 || points > MAX_TRACE_POINTS) throw corrupt(`a line has ${points} points`);
    const path = [left + reader.next(), top + reader.next()];
    for (let at = 2; at < 2 * points; at++) path.push(path[at - 2] + unzigzag(reader.next()));
    traces.push(traceOf(facts, path));
  }
  return traces;
}
