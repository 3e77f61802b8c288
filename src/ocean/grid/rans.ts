import { corrupt } from "./container";
import { unzigzag, VarintReader, zigzag } from "./varints";

/**
 * How many of the coder's slots each symbol owns. Symbol 0 says that the residual follows as two
 * plain bytes; the others are the residuals 0, -1, 1, -2, 2…
 */
export type Model = number[];

const SLOT_BITS = 11;
const SLOTS = 1 << SLOT_BITS;
const SYMBOLS = 512;
/** A rarer residual is cheaper as an escape than with a slot of its own. */
const FEWEST_SLOTS = 0.2;

export const LOWEST_STATE = 1 << 15;
/** What a slot table gives as the residual of symbol 0. */
export const ESCAPE = -256;

function symbolOf(residual: number): number {
  const symbol = zigzag(residual) + 1;
  return symbol < SYMBOLS ? symbol : 0;
}

export function fitModel(samples: Int16Array[]): Model {
  const counts = new Array<number>(SYMBOLS).fill(0);
  for (const residuals of samples) {
    for (let at = 0; at < residuals.length; at++) counts[symbolOf(residuals[at])]++;
  }
  const perSlot = counts.reduce((sum, count) => sum + count) / SLOTS;
  for (let symbol = 1; symbol < SYMBOLS; symbol++) {
    if (counts[symbol] >= Math.max(2, FEWEST_SLOTS * perSlot)) continue;
    counts[0] += counts[symbol];
    counts[symbol] = 0;
  }

  const model = counts.map((count) => count && Math.max(1, Math.round(count / perSlot)));
  let excess = model.reduce((sum, slots) => sum + slots) - SLOTS;
  for (const step = Math.sign(excess); excess !== 0; excess -= step) {
    model[model.indexOf(Math.max(...model))] -= step;
  }
  return model.slice(0, model.findLastIndex((slots) => slots > 0) + 1);
}

/** Range asymmetric numeral systems (Duda, 2013). It encodes backwards to decode forwards. */
export function encodeResiduals(residuals: Int16Array, model: Model): number[] {
  let owned = 0;
  const firstSlots = model.map((slots) => (owned += slots) - slots);
  const reversed: number[] = [];
  const emit = (word: number): number => reversed.push(word & 255, (word >> 8) & 255);

  let state = LOWEST_STATE;
  for (let at = residuals.length - 1; at >= 0; at--) {
    const own = symbolOf(residuals[at]);
    const symbol = model[own] ? own : 0;
    const slots = model[symbol];
    if (symbol === 0) emit(residuals[at]);
    if (state >>> (31 - SLOT_BITS) >= slots) {
      emit(state);
      state >>>= 16;
    }
    state = (Math.floor(state / slots) << SLOT_BITS) + (state % slots) + firstSlots[symbol];
  }
  emit(state);
  emit(state >>> 16);
  return reversed.reverse();
}

/** For each slot, its symbol's residual (9 bits), first slot (11) and count of others' slots (11). */
export function slotTable(storedModel: Uint8Array): Int32Array {
  const reader = new VarintReader(storedModel);
  const table = new Int32Array(SLOTS);
  for (let symbol = 0, first = 0; first < SLOTS; symbol++) {
    const slots = reader.next();
    if (symbol === SYMBOLS || first + slots > SLOTS)
      throw corrupt("a model does not fit its slots");
    if (slots === 0) continue;
    const residual = symbol === 0 ? ESCAPE : unzigzag(symbol - 1);
    table.fill((residual << 22) | (first << 11) | (SLOTS - slots), first, (first += slots));
  }
  return table;
}
