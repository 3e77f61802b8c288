import regulations from "@assets/content/regulations.json";
import species from "@assets/content/species.json";
import { alertsReply, catalogReply, contentReply, pushMessage } from "@/api/replies";

const RECORD = { id: "1", updatedAt: "2027-01-01T00:00:00Z" };
const SYNC = { cursor: "1", full: true };

it("skips an unknown layer or variant, and keeps the rest", () => {
  const grid = {
    variant: "standard",
    dataDate: null,
    resolutionDeg: 1,
    updateHours: 0,
    source: "",
    simulated: false,
    bytes: 1,
    checksum: "a".repeat(64),
    url: "/layers/a",
  };
  const layer = {
    id: "bathy",
    name: "",
    unit: "",
    min: 0,
    max: 1,
    palette: "",
    updateHours: 0,
    grids: [grid],
  };
  const reply = [
    { ...layer, id: "salinity" },
    { ...layer, grids: [{ ...grid, variant: "ultra" }, grid] },
  ];
  expect(catalogReply.parse(reply)).toEqual([layer]);
});

it("shows an alert of an unknown type plainly, synced or pushed", () => {
  const times = { validFrom: RECORD.updatedAt, validTo: null, sentAt: RECORD.updatedAt };
  const alert = {
    ...RECORD,
    ...times,
    type: "tsunami",
    title: "Ola",
    body: "",
    areaGeoJson: null,
    areaCircle: null,
    translation: { language: "fr", title: "", body: "" },
  };
  const plain = { title: "Ola", type: "other", translation: null };
  const reply = {
    ...SYNC,
    alerts: [{ id: 7 }, alert],
    deleted: [],
    more: false,
    serverTime: RECORD.updatedAt,
  };
  expect(alertsReply.parse(reply).alerts).toMatchObject([plain]);
  expect(pushMessage.parse({ event: "alert", alert })).toMatchObject({ alert: plain });
});

it("keeps a species of an unknown shape, and a rule of an unknown country", () => {
  const reply = contentReply.parse({
    ...SYNC,
    species: [
      { imageUrl: "", ...species[0], ...RECORD, bodyShape: "kraken" },
      {
        imageUrl: "",
        ...species[0],
        ...RECORD,
        drawing: "kraken",
        legalSizes: [{ country: "MX" }],
      },
    ],
    regulations: [
      { confirmed: false, ...regulations[0], ...RECORD, country: "MX", effect: "quota" },
    ],
    deleted: { species: [], regulations: [] },
  });
  expect(reply).toMatchObject({
    species: [{ drawing: "plain" }, { drawing: "plain", legalSizes: [] }],
    regulations: [{ country: null, effect: null }],
  });
});
