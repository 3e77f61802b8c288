import type { AreaPreview } from "../pages/areas";
import { pickFromFiles } from "./areaFile";
import type { AreaMap, Tool } from "./map";
import { byId, call, setFields, tell, WORDS } from "./page";

// The form's fields hold the area. Every tool writes to them, and the map shows what the server
// makes of them, which is what phones will get.

type Fields = Record<string, string>;

const CENTRE = "areaCircle.centre";
const RADIUS = "areaCircle.radiusKm";
const NO_AREA: Fields = { [CENTRE]: "", [RADIUS]: "", areaGeoJson: "" };
const NAMES = ["es.placeName", "en.placeName"];
const TOOLS: Tool[] = ["outline", "circle", "corners"];
const FIRST_RADIUS_KM = "10";
const TYPING_PAUSE_MS = 500;

/** Null where the map cannot be shown. Everything but drawing works without it. */
async function loadMap(): Promise<AreaMap | null> {
  try {
    return await (await import("./map")).openMap(byId("map"));
  } catch {
    tell(byId("map"), WORDS.noMap, true);
    return null;
  }
}

function valuesOf(names: string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, byId(name).value]));
}

export async function showArea(areaGeoJson: string): Promise<void> {
  (await loadMap())?.show(areaGeoJson, true);
}

export function editArea(): void {
  const loading = loadMap();
  const note = byId("area-note");
  const rough = document.querySelector<HTMLInputElement>("[name=areaRough]");
  const typedArea = (): Fields => valuesOf(Object.keys(NO_AREA));
  const replaced: { fields: Fields; isRough: boolean }[] = [];
  let suggestedNames: Fields = {};
  let tool: Tool | null = null;
  let previews = 0;

  async function preview(moveMap: boolean): Promise<void> {
    const turn = ++previews;
    byId("area-clear").hidden = !Object.values(typedArea()).some(Boolean);
    byId("area-undo").hidden = replaced.length === 0;
    const shown = await call<AreaPreview>(
      "/admin/area-preview",
      new URLSearchParams(typedArea()),
    ).catch((error: Error): AreaPreview => ({
      areaGeoJson: null,
      note: error.message,
      isFault: true,
    }));
    if (turn === previews) tell(note, shown.note, shown.isFault);
    const map = await loading;
    if (turn !== previews || !map) return;
    map.show(shown.areaGeoJson, moveMap);
    byId("tool-corners").hidden = !byId("areaGeoJson").value || !map.canMoveCorners();
  }

  async function setTool(next: Tool | null): Promise<void> {
    tool = next;
    for (const name of TOOLS) byId(`tool-${name}`).ariaPressed = String(name === tool);
    tell(byId("tool-help"), tool ? WORDS[`${tool}Help`] : "");
    (await loading)?.setTool(tool, {
      onOutline(areaGeoJson) {
        if (tool === "outline") setTool(null);
        replaceArea({ areaGeoJson }, false);
      },
      onCentre: (centre) =>
        replaceArea({ [CENTRE]: centre, [RADIUS]: byId(RADIUS).value || FIRST_RADIUS_KM }, false),
    });
  }

  function replaceArea(fields: Fields, moveMap: boolean): void {
    replaced.push({
      fields: { ...typedArea(), ...valuesOf(NAMES) },
      isRough: rough?.checked ?? false,
    });
    const wasCircle = Boolean(byId(CENTRE).value);
    if (rough && wasCircle && !fields[CENTRE]) rough.checked = false;
    setFields({ ...NO_AREA, ...fields });
    preview(moveMap);
  }

  /** Takes an area from elsewhere, and its name too unless the editor has given one. */
  function adoptArea(fields: Fields): void {
    const typedNames = valuesOf(NAMES);
    const isNamed = NAMES.some(
      (name) => typedNames[name] && typedNames[name] !== suggestedNames[name],
    );
    if (!isNamed)
      suggestedNames = Object.fromEntries(NAMES.map((name) => [name, fields[name] ?? ""]));
    setTool(null);
    replaceArea({ ...fields, ...(isNamed ? typedNames : suggestedNames) }, true);
  }

  function undo(): void {
    const { fields, isRough } = replaced.pop()!;
    if (rough) rough.checked = isRough;
    setTool(null);
    setFields(fields);
    preview(true);
  }

  for (const name of TOOLS) {
    byId(`tool-${name}`).addEventListener("click", () => setTool(tool === name ? null : name));
  }
  byId("area-clear").addEventListener("click", () => adoptArea({}));
  byId("area-undo").addEventListener("click", undo);
  byId("area-earlier")?.addEventListener("change", () => {
    const address = byId("area-earlier").value;
    if (address)
      call<Fields>(address).then(adoptArea, (error: Error) => tell(note, error.message, true));
  });
  pickFromFiles((areaGeoJson, name) =>
    adoptArea({ areaGeoJson, [`${document.documentElement.lang}.placeName`]: name }),
  );

  let pause: number;
  for (const name of Object.keys(NO_AREA)) {
    byId(name).addEventListener("input", () => {
      clearTimeout(pause);
      pause = window.setTimeout(() => preview(true), TYPING_PAUSE_MS);
    });
  }
  preview(true);
}
