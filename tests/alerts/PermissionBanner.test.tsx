import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import { PermissionBanner } from "@/alerts/components/PermissionBanner";
import { installInbox } from "@tests/support/inbox";
import * as notifications from "@tests/support/notifications";

jest.mock("expo-notifications", () => jest.requireActual("@tests/support/notifications"));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

it("asks, offers the settings after a refusal, and goes once they allow it", async () => {
  installInbox();
  const permit = (answer) => notifications.getPermissionsAsync.mockResolvedValue(answer);
  permit({ granted: false, canAskAgain: true });
  render(<PermissionBanner />);
  const allow = await screen.findByText("Allow notifications", {}, { timeout: 30_000 });

  permit({ granted: false, canAskAgain: false });
  await act(async () => fireEvent.press(allow));
  expect(notifications.requestPermissionsAsync).toHaveBeenCalled();
  fireEvent.press(screen.getByText("Open settings"));
  expect(openSettings).toHaveBeenCalled();

  permit({ granted: true });
  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall[1]("active"));
  expect(screen.toJSON()).toBeNull();
});
