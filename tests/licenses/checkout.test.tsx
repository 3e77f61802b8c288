import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { WebView } from "react-native-webview";
import CheckoutRoute from "@/app/licenses/checkout";
import { startTranslations } from "@/preferences/language";
import { press, renderSheets } from "@tests/support/sheetRoutes";

const mockDecide = jest.fn();

// The library's own JavaScript runs, whitelist included; only its native module is replaced.
jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: (allowed) => mockDecide(allowed),
}));

const page = () => screen.UNSAFE_getByType(WebView);
const tell = (event: string, nativeEvent: object) =>
  act(async () =>
    page()
      .findByType("RNCWebView" as never)
      .props[event]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }),
  );

async function openCheckout(reply = new Response('{"url": "https://pay.example/cards"}')) {
  globalThis.fetch = async () => reply;
  await renderSheets({ checkout: CheckoutRoute }, "/checkout");
}

beforeAll(startTranslations);
beforeEach(() => jest.clearAllMocks());

test("the server's address is opened, with no script put into it", async () => {
  await openCheckout();

  expect(page().props.source).toEqual({ uri: "https://pay.example/cards" });
  expect(Object.keys(page().props).filter((name) => /^injected|onMessage/.test(name))).toEqual([]);
});

test.each([
  ["refuses", new Response("", { status: 503 })],
  ["names a plain http address", new Response('{"url": "http://pay.example/"}')],
])("the authority's home page is opened when our server %s", async (_, reply) => {
  await openCheckout(reply);

  expect(page().props.source).toEqual({ uri: "https://www.incopesca.go.cr/" });
});

test.each([
  ["https://3ds.bank.example/verify", true],
  ["about:blank", true],
  ["about:srcdoc", true],
  ["http://pay.example/?next=https://pay.example", false],
  ["file:///receipt.html", false],
  ["javascript:void(0)", false],
])("loading %s is allowed: %s, and the system is never asked", async (url, allowed) => {
  await openCheckout();
  await tell("onShouldStartLoadWithRequest", { url, lockIdentifier: 1 });

  expect(mockDecide.mock.calls).toEqual([[allowed]]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("the current host is shown, and its page can be opened in the browser", async () => {
  await openCheckout();
  expect(screen.getByText("pay.example")).toBeVisible();

  await tell("onLoadingStart", { url: "https://bank.example/verify" });
  await press("Open in browser");

  expect(screen.getByText("bank.example")).toBeVisible();
  expect(Linking.openURL).toHaveBeenCalledWith("https://bank.example/verify");
});

test("a page that fails to load offers a retry", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await openCheckout();
  await tell("onLoadingError", { code: -2, description: "No network" });

  expect(screen.getByText(/The page did not load/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
});
