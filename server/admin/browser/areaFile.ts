import type { AreaFile, FileArea } from "@server/content/areas/file";
import { fitPolygons, polygonsOf, writeArea } from "@server/content/areas/outline";
import { byId, onUpload, tell, withFigure, WORDS } from "./page";

type Choice = { area: FileArea; row: HTMLElement; tick: HTMLInputElement };

const { lang } = document.documentElement;

function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase();
}

function choiceOf(area: FileArea, index: number): Choice {
  const template = byId<HTMLTemplateElement>("file-area").content.firstElementChild!;
  const row = template.cloneNode(true) as HTMLElement;
  const size = `${area.km2.toLocaleString(lang, { maximumSignificantDigits: 3, useGrouping: false })} km²`;
  const sea = withFigure(WORDS.seaShare, Math.round((100 * area.seaKm2) / area.km2));
  row.querySelector("strong")!.textContent = area.name || withFigure(WORDS.unnamed, index + 1);
  row.querySelector(".hint")!.textContent = [area.description, size, sea]
    .filter(Boolean)
    .join(" · ");
  return { area, row, tick: row.querySelector("input")! };
}

/** Lists the areas of an uploaded file, and gives `take` the ticked ones as one outline. */
export function pickFromFiles(take: (areaGeoJson: string, name: string) => void): void {
  const note = byId("file-areas-note");
  const search = byId("file-search");
  let choices: Choice[] = [];

  function takeTicked(): void {
    const ticked = choices.filter(({ tick }) => tick.checked).map(({ area }) => area);
    const joined = fitPolygons(ticked.flatMap(({ areaGeoJson }) => polygonsOf(areaGeoJson)));
    const withinM = joined.withinM + Math.max(0, ...ticked.map((area) => area.withinM));
    const names = new Set(ticked.map(({ name }) => name));
    tell(note, withinM > 0 ? withFigure(WORDS.simplified, withinM) : "");
    take(
      ticked.length > 0 ? writeArea(joined.polygons) : "",
      names.size === 1 ? ticked[0].name : "",
    );
  }

  onUpload<AreaFile>(byId("area-file"), "/admin/uploads/areas", ({ areas, skipped }) => {
    choices = areas.map(choiceOf).sort((a, b) => a.area.name.localeCompare(b.area.name, lang));
    search.value = "";
    byId("file-list").replaceChildren(...choices.map(({ row }) => row));
    byId("file-areas").hidden = false;
    tell(note, "");
    tell(byId("file-skipped"), skipped > 0 ? withFigure(WORDS.skipped, skipped) : "");
    if (choices.length > 1) return search.focus();
    choices[0].tick.checked = true;
    takeTicked();
  });

  byId("file-list").addEventListener("change", ({ target }) => {
    try {
      takeTicked();
    } catch {
      (target as HTMLInputElement).checked = false;
      tell(note, WORDS.tooManyPositions, true);
    }
  });

  search.addEventListener("input", () => {
    const words = fold(search.value).split(/\s+/);
    const matches = ({ row }: Choice): boolean =>
      words.every((word) => fold(row.textContent).includes(word));
    // What is ticked stays in sight, since it stays in the area.
    for (const choice of choices) choice.row.hidden = !matches(choice) && !choice.tick.checked;
    tell(note, choices.some(matches) ? "" : WORDS.noMatch);
  });
  search.addEventListener("keydown", (event) => {
    if (event.key === "Enter") event.preventDefault();
  });
}
