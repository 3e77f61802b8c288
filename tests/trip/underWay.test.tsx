import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { AppState, Text } from "react-native";
import { askForFix } from "@/boat/ask";
import { setHomePort } from "@/boat/homePort";
import { useCourseFromOrigin } from "@/boat/origin";
import { liveFix } from "@/boat/position";
import { isFollowing, setFollowing, steerTo, stopSteering } from "@/boat/steering";
import { shownShapes } from "@/map/shapes";
import { createMemoryRepository } from "@/platform/repository/memory";
import { setRepository } from "@/platform/repository/tables";
import { startTranslations } from "@/preferences/language";
import { setPreferences } from "@/preferences/preferences";
import { LocateButton } from "@/trip/components/LocateButton";
import { TripMarks } from "@/trip/components/TripMarks";
import { UnderWayStrip } from "@/trip/components/UnderWayStrip";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { breakWatches, phone, report, resetPhone } from "@tests/support/expoLocation";

let mockLocks = 0;
jest.mock("expo-location", () => jest.requireActual("@tests/support/expoLocation"));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-router", () => ({}));
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    jest.requireActual("react").useEffect(() => {
      mockLocks++;
      return () => void mockLocks--;
    }, []),
}));

const QUEPOS = { name: "Quepos", lat: 9.4306, lon: -84.1623, country: "CR" };
const AT_SEA = { lat: 9, lon: -84.5 };
const BANK = { name: "Bank", lat: 8.5, lon: -84.5 };
const SOUTH_AT_TEN_KNOTS = { speed: 5.144, heading: 180 };

function Trip() {
  return (
    <>
      <Text testID="from">{useCourseFromOrigin()(BANK)}</Text>
      <UnderWayStrip />
      <LocateButton />
      <TripMarks />
      <ConfirmDialog />
    </>
  );
}

const appStateListeners = new Set<(state) => void>();
const wait = (seconds = 0) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const strip = () => screen.getByTestId("under-way");
const shapes = (kind) => shownShapes(kind).features;
const kinds = (kind) => shapes(kind).map(({ geometry }) => geometry.type);

async function after(action) {
  await act(async () => void action());
  await wait();
}

const press = (name) => after(() => fireEvent.press(screen.getByRole("button", { name })));

async function sail(fix) {
  await wait(2);
  await after(() => report(fix));
}

function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

async function open(changes = {}) {
  resetPhone(changes);
  render(<Trip />);
  await wait();
}

beforeAll(() => {
  jest.useFakeTimers({ now: Date.parse("2026-01-15T12:00Z") });
  startTranslations();
  setRepository(createMemoryRepository());
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

beforeEach(() => {
  jest.advanceTimersByTime(2 * 86_400_000);
  setAppState("active");
  setHomePort({ ...QUEPOS, reachNmi: 60, utcOffsetMinutes: -360 });
  setPreferences({ bearings: "true", cruiseKnots: 20 });
  stopSteering();
  setFollowing(false);
});

describe.each(["android", "ios"])("on %s", (os) => {
  beforeEach(() => void (phone.os = os));

  test("a lost fix turns grey, gives its age and steers nothing, until the next", async () => {
    await open();
    await after(() => steerTo(BANK));
    await sail({ ...AT_SEA, ...SOUTH_AT_TEN_KNOTS });
    expect(strip()).toHaveTextContent(/10 kn · 180°.*30\.[01] nmi.*180° T.*3 h/);
    expect(screen.getByTestId("from")).toHaveTextContent(/from you/);
    expect(kinds("route")).toContain("LineString");
    expect(kinds("boat")).toContain("Polygon");

    await wait(2 * 3600);
    expect(strip()).toHaveTextContent(/GPS lost. Last position 2 h ago/);
    expect(strip()).not.toHaveTextContent(/°|nmi/);
    expect(screen.getByTestId("from")).toHaveTextContent(/from Quepos/);
    expect(kinds("route")).toEqual(["Point"]);
    expect(shapes("boat")).toMatchObject([{ properties: { stale: true, label: "2 h ago" } }]);
    expect(liveFix()).toBeNull();
    expect(phone.watches.size).toBe(1);

    await sail({ ...BANK, lat: 8.5002 });
    expect(strip()).toHaveTextContent(/You have arrived/);
  });

  test.each([-600_000, 600_000])(
    "a boat at anchor stays live with a clock %d ms out",
    async (clockErrorMs) => {
      await open({ clockErrorMs });
      for (let fix = 0; fix < 30; fix++) await sail(AT_SEA);
      expect(liveFix()).toMatchObject({ speedMps: 0, course: null, fixedAt: Date.now() });
      await wait(45);
      expect(liveFix()).toBeNull();
    },
  );

  test("a watch that dies starts again", async () => {
    await open();
    await after(breakWatches);
    await wait(20);
    await sail(AT_SEA);
    expect(liveFix()).toMatchObject(AT_SEA);
  });

  test("the watch stops in the background and with the last screen, and sleep ages the fix", async () => {
    await open();
    await sail(AT_SEA);
    await after(() => setAppState("background"));
    expect(phone.watches.size).toBe(0);
    jest.setSystemTime(Date.now() + 3_600_000);
    await after(() => setAppState("active"));
    expect(screen.getByTestId("from")).toHaveTextContent(/from Quepos/);
    expect(phone.watches.size).toBe(1);
    screen.unmount();
    expect(phone.watches.size).toBe(0);
  });

  test("withdrawn permission ends the fix, and Locate leads to the settings", async () => {
    await open();
    await after(() => steerTo(BANK));
    await sail(AT_SEA);
    phone.permission = "denied";
    await after(() => setAppState("active"));
    expect(strip()).toHaveTextContent(/Location is not allowed. Last position 1 min ago/);
    expect(liveFix()).toBeNull();
    jest.mocked(openSettings).mockClear();
    await press("My position");
    await press("Open settings");
    expect(openSettings).toHaveBeenCalled();
  });

  test("with location off, only Locate asks to turn it on", async () => {
    await open({ switchedOn: false, agrees: false });
    await wait(60);
    expect(phone.dialogs).toEqual([]);
    await press("My position");
    expect(phone.dialogs).toEqual(os === "android" ? ["switch"] : []);
    expect(screen.getByText("Location is switched off")).toBeOnTheScreen();
    phone.switchedOn = true;
    await press("Retry");
    await sail(AT_SEA);
    expect(screen.getByRole("button", { name: "Stop following the boat" })).toBeOnTheScreen();
  });

  test("speed and course are worked out where the phone gives none", async () => {
    await open();
    for (let fix = 0; fix < 4; fix++) await sail({ lat: 9, lon: -84.5 - fix * 0.0001 });
    expect(strip()).toHaveTextContent(/11 kn.*270° T/);
  });
});

test("the screen stays on only while following at sea, and making way starts that", async () => {
  await open();
  await press("My position");
  await sail(QUEPOS);
  expect([screen.queryByTestId("under-way"), mockLocks]).toEqual([null, 0]);
  await press("Stop following the boat");
  await sail({ ...AT_SEA, ...SOUTH_AT_TEN_KNOTS });
  expect([isFollowing(), mockLocks]).toEqual([true, 1]);
  await press("Stop following the boat");
  await sail({ ...AT_SEA, ...SOUTH_AT_TEN_KNOTS });
  expect([isFollowing(), mockLocks]).toEqual([false, 0]);
});

test("stopped, the time is at the cruising speed; a magnetic bearing allows for variation", async () => {
  await open();
  await after(() => steerTo(BANK));
  await after(() => setPreferences({ bearings: "magnetic" }));
  await sail({ ...AT_SEA, speed: 0.3, heading: 40 });
  // Magnetic north lies about 2° west of true there, so the compass reads more.
  expect(strip()).toHaveTextContent(/at 20 kn.*182° M.*1 h 30 min/);
});

test("Home says when the line crosses land", async () => {
  await open();
  await sail({ lat: 9.9, lon: -85.9, ...SOUTH_AT_TEN_KNOTS });
  await press("Home");
  expect(strip()).toHaveTextContent(/Quepos.*The straight line crosses land/);
  await sail({ lat: 9.4, lon: -85.2, ...SOUTH_AT_TEN_KNOTS });
  expect(strip()).not.toHaveTextContent(/crosses land/);
});

test("a position outside the region, and a rough one, are explained", async () => {
  await open();
  await press("My position");
  await sail({ lat: 25.7, lon: -80.1 });
  expect(strip()).toHaveTextContent(/outside the area/);
  expect(screen.getByTestId("from")).toHaveTextContent(/from Quepos/);
  await sail({ ...AT_SEA, accuracy: 2000 });
  expect(strip()).toHaveTextContent(/may be off by 1.1 nmi/);
});

test("a slow first fix is not put off by restarts of the silent watch", async () => {
  await open({ searchMs: 90_000 });
  await wait(90);
  await sail(AT_SEA);
  expect(liveFix()).toMatchObject(AT_SEA);
});

test("asking for one fix gives up after a minute, and leaves no watch", async () => {
  resetPhone({ permission: "undetermined" });
  render(<ConfirmDialog />);
  const asked = askForFix();
  await wait(61);
  await press("Retry");
  await sail(AT_SEA);
  expect(await asked).toMatchObject(AT_SEA);
  expect([phone.dialogs, phone.watches.size]).toEqual([["permission"], 0]);
});
