import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/ui/styles";

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useThemedStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  track: { marginVertical: 4, borderRadius: 3, overflow: "hidden", backgroundColor: theme.line },
  done: { height: 6, backgroundColor: theme.accent },
}));
