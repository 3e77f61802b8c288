import borders from "@assets/borders.json";
import towns from "@assets/towns.json";
import maplibre, { type GeoJSONSource, type StyleSpecification } from "maplibre-gl";
import {
  TerraDraw,
  TerraDrawPolygonMode,
  TerraDrawSelectMode,
  ValidateNotSelfIntersecting,
} from "terra-draw";
import { TerraDrawMapLibreGLAdapter } from "terra-draw-maplibre-gl-adapter";
import { isLand, LAND } from "@/ocean/land";
import { REGION, type Bounds } from "@/ocean/region";
import { boundsOf, polygonsOf, type Ring } from "@server/content/areas/outline";
import { withFigure, WORDS } from "./page";

export type Tool = "outline" | "circle" | "corners";
type Listener = { onOutline(areaGeoJson: string): void; onCentre(position: string): void };

export type AreaMap = {
  show(areaGeoJson: string | null, moveMap: boolean): void;
  canMoveCorners(): boolean;
  setTool(tool: Tool | null, listener: Listener): void;
};

const AREA_COLOUR = "#d6149b";
const MOST_MOVABLE_CORNERS = 200;
const TOWN_SPACING_PX = { x: 110, y: 40 };

function box({ west, south, east, north }: Bounds): [number, number, number, number] {
  return [west, south, east, north];
}

/** The app's own coast: the page asks no other host for anything. */
function chart(): StyleSpecification {
  const theme = getComputedStyle(document.body);
  const [sea, land, line] = ["--sea", "--land", "--outline"].map((name) =>
    theme.getPropertyValue(name),
  );
  return {
    version: 8,
    sources: {
      land: { type: "geojson", data: LAND },
      borders: { type: "geojson", data: { type: "MultiLineString", coordinates: borders } },
      area: { type: "geojson", data: { type: "MultiPolygon", coordinates: [] } },
    },
    layers: [
      { id: "sea", type: "background", paint: { "background-color": sea } },
      {
        id: "land",
        type: "fill",
        source: "land",
        paint: { "fill-color": land, "fill-outline-color": line },
      },
      {
        id: "borders",
        type: "line",
        source: "borders",
        paint: { "line-color": line, "line-dasharray": [3, 2] },
      },
      {
        id: "area",
        type: "fill",
        source: "area",
        paint: { "fill-color": AREA_COLOUR, "fill-opacity": 0.25 },
      },
      {
        id: "edge",
        type: "line",
        source: "area",
        paint: { "line-color": AREA_COLOUR, "line-width": 2.5 },
      },
    ],
  };
}

/** The largest towns that have room. They are page elements, since a text layer needs a font server. */
function nameTowns(map: maplibre.Map): void {
  let markers: maplibre.Marker[] = [];
  function place(): void {
    markers.forEach((marker) => marker.remove());
    markers = [];
    const taken: maplibre.Point[] = [];
    for (const town of towns.filter((position) => map.getBounds().contains(position))) {
      const at = map.project(town);
      const isCrowded = taken.some(
        ({ x, y }) =>
          Math.abs(x - at.x) < TOWN_SPACING_PX.x && Math.abs(y - at.y) < TOWN_SPACING_PX.y,
      );
      if (isCrowded) continue;
      const element = Object.assign(document.createElement("span"), {
        className: "town",
        textContent: town.name,
        ariaHidden: "true",
      });
      taken.push(at);
      markers.push(
        new maplibre.Marker({ element, anchor: "left", offset: [-3, 0] })
          .setLngLat(town)
          .addTo(map),
      );
    }
  }
  map.on("moveend", place);
  place();
}

function frame(map: maplibre.Map, bounds: Bounds): void {
  const { west, south, east, north } = bounds;
  const isInland = [south, north].every((lat) => [west, east].every((lon) => isLand({ lat, lon })));
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  // An area that strayed inland is shown from far enough to see the coast.
  map.fitBounds(box(bounds), {
    padding: 70,
    maxZoom: isInland && isLand(middle) ? 6 : 11,
    animate: false,
  });
}

function startDrawing(map: maplibre.Map): TerraDraw {
  const coordinates = { draggable: true, deletable: true, midpoints: { draggable: true } };
  const draw = new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({ map, coordinatePrecision: 5 }),
    modes: [
      new TerraDrawPolygonMode({
        pointerDistance: 20,
        validation: (feature, { updateType }) =>
          updateType === "finish" ? ValidateNotSelfIntersecting(feature) : { valid: true },
      }),
      new TerraDrawSelectMode({
        allowManualDeselection: false,
        keyEvents: null,
        flags: { polygon: { feature: { selfIntersectable: false, coordinates } } },
      }),
    ],
  });
  draw.start();
  return draw;
}

export async function openMap(container: HTMLElement): Promise<AreaMap> {
  const map = new maplibre.Map({
    container,
    style: chart(),
    bounds: box(REGION),
    minZoom: 3,
    maxZoom: 14,
    dragRotate: false,
    touchPitch: false,
    cooperativeGestures: true,
    attributionControl: { compact: false, customAttribution: "GSHHG · GeoNames" },
    locale: {
      "Map.Title": WORDS.map,
      "NavigationControl.ZoomIn": WORDS.zoomIn,
      "NavigationControl.ZoomOut": WORDS.zoomOut,
      "CooperativeGesturesHandler.WindowsHelpText": withFigure(WORDS.scrollToZoom, "Ctrl"),
      "CooperativeGesturesHandler.MacHelpText": withFigure(WORDS.scrollToZoom, "⌘"),
      "CooperativeGesturesHandler.MobileHelpText": WORDS.twoFingers,
    },
  });
  map.touchZoomRotate.disableRotation();
  map.addControl(new maplibre.NavigationControl({ showCompass: false }));
  map.addControl(new maplibre.ScaleControl());
  await map.once("load");
  nameTowns(map);

  const draw = startDrawing(map);
  let polygons: Ring[][] = [];
  let active: { tool: Tool | null; listener: Listener } | undefined;

  draw.on("finish", (id) =>
    active?.listener.onOutline(JSON.stringify(draw.getSnapshotFeature(id)?.geometry)),
  );
  map.on("click", ({ lngLat: { lat, lng } }) => {
    if (active?.tool === "circle") active.listener.onCentre(`${lat.toFixed(4)}, ${lng.toFixed(4)}`);
  });

  return {
    show(areaGeoJson, moveMap) {
      polygons = areaGeoJson ? polygonsOf(areaGeoJson) : [];
      map
        .getSource<GeoJSONSource>("area")
        ?.setData({ type: "MultiPolygon", coordinates: polygons });
      if (moveMap && areaGeoJson) frame(map, boundsOf(polygons.flat(2)));
      container.ariaBusy = "true";
      map.once("idle", () => (container.ariaBusy = "false"));
    },

    canMoveCorners: () =>
      polygons.flat().length === 1 && polygons[0][0].length <= MOST_MOVABLE_CORNERS,

    setTool(tool, listener) {
      active = { tool, listener };
      // While a tool is in hand, one finger must work the map and not scroll the page.
      if (tool) map.cooperativeGestures.disable();
      else map.cooperativeGestures.enable();
      draw.setMode("static");
      draw.clear();
      if (tool === "outline") draw.setMode("polygon");
      if (tool !== "corners") return;
      const id = draw.getFeatureId();
      const geometry = { type: "Polygon" as const, coordinates: polygons[0] };
      draw.addFeatures([{ id, type: "Feature", geometry, properties: { mode: "polygon" } }]);
      draw.selectFeature(id);
    },
  };
}
