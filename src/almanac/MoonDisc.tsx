import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useColours } from "@/preferences/theme";
import type { Moon } from "./moon";

// The lit side is the lighter one in either theme.
const LIT = "#FBE9A7";
const UNLIT = "#10161D";

/** The moon as seen from north of the equator, where it waxes from the right. */
export function MoonDisc({ moon, size }: { moon: Moon; size: number }): ReactNode {
  const { track } = useColours();
  const { illumination, waxing } = moon;
  const gibbous = illumination > 0.5;
  const limb = `A 10 10 0 0 ${Number(waxing)} 0 10`;
  const bulge = Math.abs(20 * illumination - 10).toFixed(2);
  const terminator = `A ${bulge} 10 0 0 ${Number(waxing === gibbous)} 0 -10`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Circle r={10} fill={UNLIT} />
      <Path d={`M 0 -10 ${limb} ${terminator}`} fill={LIT} />
      <Circle r={10} fill="none" stroke={track} strokeWidth={22 / size} />
    </Svg>
  );
}
