/** Set while a browser may clear what the app has stored. `install` is there if it offers to. */
export type InstallOffer = { install: (() => void) | null } | null;

// A phone's app is installed already, and its storage lasts.

export async function keepStorage(): Promise<void> {}

export function useInstallOffer(): InstallOffer {
  return null;
}
