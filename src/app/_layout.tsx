import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AlertBell } from "@/alerts/components/AlertBell";
import { HomeMarks } from "@/home/components/HomeMarks";
import { HomePortCard } from "@/home/components/HomePortCard";
import { MapScreen } from "@/map/components/MapScreen";
import { ThemeAtMap } from "@/map/components/ThemeAtMap";
import type { Position } from "@/ocean/region";
import { MarkButton } from "@/points/components/MarkButton";
import { PointMarkers } from "@/points/components/PointMarkers";
import { AreaMarks, AreaNote } from "@/regulations/components/AreaMarks";
import { useRefreshing } from "@/startup/refresh";
import { StartupGate } from "@/startup/StartupGate";
import { LocateButton } from "@/trip/components/LocateButton";
import { TripMarks } from "@/trip/components/TripMarks";
import { UnderWayStrip } from "@/trip/components/UnderWayStrip";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { openSheet } from "@/ui/sheet/navigation";
import { SheetStack } from "@/ui/sheet/SheetStack";
import { Toast } from "@/ui/Toast";

export const unstable_settings = { anchor: "index" };

const savePointAt = (position: Position): void =>
  openSheet({ pathname: "/points/edit", params: position });

function Home(): ReactNode {
  useRefreshing();
  return (
    <>
      <MapScreen
        underWay={<UnderWayStrip />}
        note={<AreaNote />}
        bell={<AlertBell />}
        locate={<LocateButton />}
        mark={<MarkButton />}
        card={<HomePortCard />}
        onLongPress={savePointAt}
      />
      <AreaMarks />
      <HomeMarks />
      <PointMarkers />
      <TripMarks />
      <SheetStack />
      <Toast />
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
