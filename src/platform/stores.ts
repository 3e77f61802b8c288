import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useSyncExternalStore } from "react";
import { proxy, snapshot, subscribe } from "valtio/vanilla";
import type { ZodType } from "zod";
import { log } from "./logger";

/**
 * A store's current snapshot, which must not be changed. valtio's own hook wraps it in a tracking
 * proxy, which slows the loops that read it and must not reach a native view.
 */
export function useStore<T extends object>(store: T): T {
  const listen = useCallback((changed: () => void) => subscribe(store, changed, true), [store]);
  return useSyncExternalStore(listen, () => snapshot(store) as T);
}

const restorations: Promise<unknown>[] = [];

/** A store that outlives the app. Give each field of the schema a `.catch()` as its default. */
export function rememberedStore<T extends object>(key: string, schema: ZodType<T>): T {
  const store = proxy(schema.parse({}));
  const warn = (error: unknown): void => log.warn(key, error);
  const save = (): void => void AsyncStorage.setItem(key, JSON.stringify(store)).catch(warn);
  restorations.push(
    AsyncStorage.getItem(key)
      .then((saved) => saved && Object.assign(store, schema.parse(JSON.parse(saved))))
      .catch(warn)
      .then(() => subscribe(store, save)),
  );
  return store;
}

export async function storesRestored(): Promise<void> {
  await Promise.all(restorations);
}
