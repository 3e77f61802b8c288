import type { ReactNode } from "react";
import type { Position } from "@/ocean/region";
import { useNoticesAt } from "../notices";
import { NoticeList } from "./NoticeList";

/** The alerts and rules in force at a position. With none it is silent, and never says "open". */
export function WhatApplies({ position }: { position: Position }): ReactNode {
  return <NoticeList testID="what-applies" notices={useNoticesAt(position)} shownAtFirst={2} />;
}
