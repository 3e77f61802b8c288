import type { ReactNode } from "react";
import type { Stored } from "@/platform/repository/hooks";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { Sheet } from "@/ui/sheet/Sheet";

type Props = { stored: Stored<unknown>; title: string; removedText: string };

/** The sheet of a published record that is still being read, or that the editor has removed. */
export function AbsentRecord({ stored, title, removedText }: Props): ReactNode {
  return (
    <Sheet title={title}>
      {stored.data === null ? (
        <EmptyState icon="remove-circle-outline" text={removedText} />
      ) : (
        <Pending failed={stored.failed} />
      )}
    </Sheet>
  );
}
