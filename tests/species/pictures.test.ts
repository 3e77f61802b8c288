import { Image } from "expo-image";
import { keepPicturesOffline } from "@/content/pictures";
import { speciesTable } from "@/content/tables";
import { createMemoryRepository } from "@/platform/repository/memory";
import { save, setRepository } from "@/platform/repository/tables";
import { setPreferences } from "@/preferences/preferences";

jest.mock("expo-image", () => ({ Image: { prefetch: jest.fn() } }));
jest.mock("@/platform/network", () => ({ getConnection: async () => "cellular" }));

it("caches each picture once, and not on cellular under Wi-Fi only", async () => {
  const imageUrl = "https://example.org/wahoo.jpg";
  setRepository(createMemoryRepository());
  await save(
    speciesTable.put([
      { id: "wahoo", imageUrl },
      { id: "tarpon", imageUrl: "/content/photos/a.webp" },
      { id: "permit", imageUrl: "" },
    ]),
  );

  setPreferences({ wifiOnly: true });
  await keepPicturesOffline();
  expect(Image.prefetch).not.toHaveBeenCalled();

  setPreferences({ wifiOnly: false });
  await keepPicturesOffline();
  await keepPicturesOffline();
  expect(jest.mocked(Image.prefetch).mock.calls).toEqual([
    [imageUrl, "disk"],
    ["http://127.0.0.1:8787/content/photos/a.webp", "disk"],
  ]);
});
