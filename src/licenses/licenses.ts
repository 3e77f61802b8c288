import type { CalendarDate } from "@/ocean/calendar";
import { defineTable, save } from "@/platform/repository/tables";
import { COSTA_RICA, dateIn } from "@/preferences/zones";

export const LICENSE_KINDS = ["angler", "spearfishing", "boat", "other"] as const;

export type License = {
  id: string;
  number: string;
  kind: (typeof LICENSE_KINDS)[number];
  expiresOn: CalendarDate;
  addedAt: string;
};

export const licenseTable = defineTable<License>("licenses");

export function saveLicense(license: Omit<License, "addedAt"> & Partial<License>): Promise<void> {
  return save(licenseTable.put([{ addedAt: new Date().toISOString(), ...license }]));
}

export function removeLicense(id: string): Promise<void> {
  return save(licenseTable.remove([id]));
}

/** A license holds through its last day in Costa Rica, wherever the phone's clock is set. */
export function isExpired({ expiresOn }: License, now: number): boolean {
  return expiresOn < dateIn(COSTA_RICA, now);
}
