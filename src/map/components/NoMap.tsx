import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/ui/EmptyState";
import { openSheet } from "@/ui/sheet/navigation";

export function NoMap({ reason }: { reason: "noToken" | "failed" }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, justifyContent: "center", paddingHorizontal: 40 }}>
      <EmptyState
        icon="map-outline"
        text={t(`map.${reason}`)}
        action={{ label: t("search.title"), onPress: () => openSheet("/go-to") }}
      />
    </View>
  );
}

/** Keeps the rest of the app working where a map can't be made, as in a browser without WebGL. */
export class MapFailureBoundary extends Component<{ children: ReactNode }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? <NoMap reason="failed" /> : this.props.children;
  }
}
