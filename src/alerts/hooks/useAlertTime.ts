import { useFormat } from "@/preferences/format";

const WITH_YEAR = {
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "numeric",
  minute: "2-digit",
} as const;

/** Bans recur on the same dates, so a time in any year but that of `now` says which. */
export function useAlertTime(now: number): (time: string | number) => string {
  const { instant } = useFormat();
  const year = new Date(now).getFullYear();
  return (time) => instant(time, new Date(time).getFullYear() === year ? undefined : WITH_YEAR);
}
