import { useTranslation } from "react-i18next";
import type { Regulation } from "@/ocean/api/content";
import { useFormat, WITH_YEAR } from "@/preferences/format";
import { alertPhase, rulePeriod, type AlertTimes } from "./periods";

type TimeWords = {
  /** Bans recur on the same dates, so a time in any year but this one says which. */
  time(time: string | number): string;
  ofAlert(alert: AlertTimes): string;
  /** Null for a rule that is in force with no end in sight. */
  ofRule(rule: Regulation): string | null;
};

/** Says when an alert or a rule starts, until when it holds, or that it has ended. */
export function useTimeWords(now: number, { brief = false } = {}): TimeWords {
  const { t } = useTranslation();
  const { instant, date } = useFormat();
  const until = brief ? "alerts.untilBrief" : "alerts.until";
  const year = new Date(now).getFullYear();
  const time: TimeWords["time"] = (at) =>
    instant(at, new Date(at).getFullYear() === year ? undefined : WITH_YEAR);
  return {
    time,
    ofAlert(alert) {
      const phase = alertPhase(alert, now);
      if (phase === "ended") return t("alerts.ended");
      if (phase === "upcoming") return t("alerts.starts", { when: time(alert.validFrom) });
      return alert.validTo ? t(until, { when: time(alert.validTo) }) : t("alerts.inForce");
    },
    ofRule(rule) {
      const { phase, from, to } = rulePeriod(rule, now);
      if (phase === "ended") return t("alerts.ended");
      if (phase === "upcoming") return t("alerts.starts", { when: date(from) });
      return to && t(until, { when: date(to) });
    },
  };
}
