import { alerts } from "./alerts";
import { common } from "./common";
import type { Language } from "./define";
import { downloads } from "./downloads";
import { edges } from "./edges";
import { grids } from "./grids";
import { home } from "./home";
import { layers } from "./layers";
import { licenses } from "./licenses";
import { map } from "./map";
import { points } from "./points";
import { probe } from "./probe";
import { regulations } from "./regulations";
import { search } from "./search";
import { settings } from "./settings";
import { species } from "./species";
import { tides } from "./tides";
import { today } from "./today";
import { trip } from "./trip";

const GROUPS = {
  common,
  grids,
  downloads,
  layers,
  map,
  probe,
  points,
  tides,
  species,
  regulations,
  alerts,
  licenses,
  home,
  trip,
  edges,
  search,
  today,
  settings,
};

type Strings = { [Group in keyof typeof GROUPS]: (typeof GROUPS)[Group][Language] };

export function stringsIn(language: Language): Strings {
  const entries = Object.entries(GROUPS).map(([name, group]) => [name, group[language]]);
  return Object.fromEntries(entries);
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}
