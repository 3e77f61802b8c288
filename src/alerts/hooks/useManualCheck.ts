import { useState } from "react";
import { refreshAlerts } from "../refresh";

export type ManualCheck = { status: "idle" | "running" | "unsaved"; start: () => void };

/** A refresh that the user asked for, whose progress and failure they should see. */
export function useManualCheck(): ManualCheck {
  const [status, setStatus] = useState<ManualCheck["status"]>("idle");
  function start(): void {
    setStatus("running");
    refreshAlerts().then(
      () => setStatus("idle"),
      () => setStatus("unsaved"),
    );
  }
  return { status, start };
}
