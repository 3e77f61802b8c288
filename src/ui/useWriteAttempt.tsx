import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { log } from "@/platform/logger";
import { confirm } from "./confirm";
import { Notice } from "./Notice";

type WriteAttempt = {
  /** Resolves with whether the write was stored. */
  attempt(write: Promise<void>): Promise<boolean>;
  /** The same, after asking. */
  attemptDelete(question: string, remove: () => Promise<void>): Promise<boolean>;
  /** A notice to show, once a write has failed. */
  failure: ReactNode;
};

export function useWriteAttempt(): WriteAttempt {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  async function attempt(write: Promise<void>): Promise<boolean> {
    setFailed(false);
    try {
      await write;
      return true;
    } catch (error) {
      log.error("Saving failed", error);
      setFailed(true);
      return false;
    }
  }

  return {
    attempt,
    attemptDelete: async (title, remove) =>
      (await confirm({ title, confirmLabel: t("common.delete"), destructive: true })) &&
      attempt(remove()),
    failure: failed && <Notice tone="danger" icon="alert-circle" text={t("common.saveFailed")} />,
  };
}
