import { act, fireEvent, screen } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { Toast } from "@/ui/Toast";

function Layout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Toast />
      <ConfirmDialog />
    </>
  );
}

/** Renders sheets in the real router, above a blank route in the map's place. */
export async function renderSheets(routes: object, initialUrl: string) {
  const _layout = { default: Layout, unstable_settings: { anchor: "index" } };
  renderRouter({ _layout, index: () => null, ...routes }, { initialUrl });
  await act(async () => {});
}

export function press(name: string) {
  return act(async () => void fireEvent.press(screen.getByRole("button", { name })));
}
