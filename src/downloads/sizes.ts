import type { TFunction } from "i18next";

/** In thousands, as phones and prepaid plans count. */
export function formatSize(bytes: number, t: TFunction): string {
  if (bytes >= 1e9) return t("downloads.gigabytes", { size: bytes / 1e9 });
  if (bytes > 999e3) return t("downloads.megabytes", { size: bytes / 1e6 });
  return t("downloads.kilobytes", { size: Math.ceil(bytes / 1e3) });
}
