import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Text, type TextProps } from "react-native-svg";
import { useColours, type ColourRole } from "@/preferences/theme";
import { REGULAR } from "./fonts";

type Props = {
  /** What a screen reader says in the drawing's place. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
};

/** A drawing as wide as its parent. */
export function Chart({ label, height, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

type LabelProps = TextProps & { colour?: ColourRole };

export function ChartLabel({ colour = "text", ...props }: LabelProps): ReactNode {
  const fill = useColours()[colour];
  return <Text fill={fill} fontFamily={REGULAR} fontSize={15} textAnchor="middle" {...props} />;
}
