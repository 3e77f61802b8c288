import type { ReactNode } from "react";
import { Floating } from "./Floating";
import { IconButton, type IconButtonProps } from "./IconButton";

/** A control that floats on the map and opens no screen, so needs no word. */
export function RoundButton(props: IconButtonProps): ReactNode {
  return (
    <Floating>
      <IconButton {...props} />
    </Floating>
  );
}
