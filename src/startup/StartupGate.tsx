import { reloadAppAsync } from "expo";
import { loadAsync as loadFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { log } from "@/platform/logger";
import { EmptyState } from "@/ui/EmptyState";
import { FONT_FILES } from "@/ui/fonts";
import { NewerDatabaseError } from "./migrations";
import { prepare } from "./prepare";

// The router would hide the splash at its first render, which is empty until storage has opened.
void preventAutoHideAsync();

function StartupFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, justifyContent: "center" }}>
      {error instanceof NewerDatabaseError ? (
        <EmptyState
          icon="arrow-up-circle"
          title={t("common.updateTitle")}
          text={t("common.updateBody")}
        />
      ) : (
        <EmptyState
          icon="alert-circle"
          title={t("common.cannotStoreTitle")}
          text={t(Platform.OS === "web" ? "common.cannotStoreBrowser" : "common.cannotStorePhone")}
          action={{ label: t("common.retry"), onPress: () => void reloadAppAsync() }}
        />
      )}
    </View>
  );
}

/** Holds the app back until storage is open, so that nothing is ever saved into thin air. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [storage, setStorage] = useState<PromiseSettledResult<void>>();
  useEffect(() => {
    void Promise.allSettled([prepare(), loadFonts(FONT_FILES)]).then(([opened]) => {
      if (opened.status === "rejected") log.error("Storage did not open", opened.reason);
      setStorage(opened);
    });
  }, []);
  useEffect(() => void (storage && hideAsync()), [storage]);

  if (!storage) return null;
  return storage.status === "fulfilled" ? children : <StartupFailure error={storage.reason} />;
}
