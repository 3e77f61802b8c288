import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AlertBell } from "@/alerts/components/AlertBell";
import { MapScreen } from "@/map/components/MapScreen";
import { ThemeAtMap } from "@/map/components/ThemeAtMap";
import type { Position } from "@/ocean/region";
import { PointMarkers } from "@/points/components/PointMarkers";
import { useRefreshing } from "@/startup/refresh";
import { StartupGate } from "@/startup/StartupGate";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { openSheet } from "@/ui/sheet/navigation";
import { SheetStack } from "@/ui/sheet/SheetStack";

export const unstable_settings = { anchor: "index" };

const savePointAt = (position: Position): void =>
  openSheet({ pathname: "/points/edit", params: position });

function Home(): ReactNode {
  useRefreshing();
  return (
    <>
      <MapScreen bell={<AlertBell />} onLongPress={savePointAt} />
      <PointMarkers />
      <SheetStack />
      <ConfirmDialog />
    </>
  );
}

export default function AppFrame(): ReactNode {
  return (
    <GestureHandlerRootView>
      <ThemeAtMap>
        <StartupGate>
          <Home />
        </StartupGate>
      </ThemeAtMap>
    </GestureHandlerRootView>
  );
}
