import { proxy } from "valtio/vanilla";

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export const dialog = proxy<{ open: (Question & { answer(yes: boolean): void }) | null }>({
  open: null,
});

/** Asks in the app's own dialog, since the system's alert does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  dialog.open?.answer(false);
  return new Promise((resolve) => {
    dialog.open = {
      ...question,
      answer(yes) {
        dialog.open = null;
        resolve(yes);
      },
    };
  });
}
