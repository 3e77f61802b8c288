import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHomePort } from "@/boat/homePort";
import { byCountry } from "@/content/rules";
import { COUNTRIES, type Country, type Species } from "@/ocean/api/content";
import { useFormat } from "@/preferences/format";
import { Tile, Tiles } from "@/ui/Tile";

type Limit = {
  country: Country | null;
  minCm: number | null;
  maxCm?: number | null;
  tail?: boolean;
};

/** The user's country first. Where no entry covers it, `minLegalCm` stands in, even if unknown. */
function limitsOf({ legalSizes, minLegalCm }: Species, homeCountry: string | null): Limit[] {
  const limits: Limit[] = [...(legalSizes ?? [])];
  const covered = limits.some(({ country }) => country === homeCountry || country === "regional");
  const home = COUNTRIES.find((country) => country === homeCountry);
  if (!covered) limits.push({ country: (limits.length > 0 && home) || null, minCm: minLegalCm });
  return limits.sort(byCountry(homeCountry));
}

export function SpeciesSizes({ fish }: { fish: Species }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const limits = limitsOf(fish, useHomePort()?.country ?? null);
  const usersLimit = limits.find(({ country }) => !country) ?? limits[0];
  const { unit } = format.measure("fishLength", 0);

  /** To a tenth, rounded to the safe side: a catch of the size shown is always legal. */
  function legal(cm: number, round: (tenths: number) => number): string {
    const tenths = round(Number(((10 * cm) / format.fromShown("fishLength", 1)).toFixed(3)));
    return format.number(tenths / 10, tenths % 10 === 0 ? 0 : 1);
  }

  return (
    <Tiles>
      {(["typicalCm", "maxCm"] as const).map((size) => (
        <Tile
          key={size}
          testID={size}
          label={t(`species.${size}`)}
          value={
            fish[size] ? format.measure("fishLength", fish[size]).number : t("common.notRecorded")
          }
          unit={fish[size] ? unit : undefined}
        />
      ))}
      {limits.map(({ country, minCm, maxCm, tail }, index) => (
        <Tile
          key={country}
          testID={country === usersLimit.country ? "minLegalCm" : undefined}
          label={t(maxCm ? "species.legalRange" : "species.minLegalCm")}
          value={
            minCm
              ? legal(minCm, Math.ceil) + (maxCm ? `–${legal(maxCm, Math.floor)}` : "")
              : t("common.notRecorded")
          }
          unit={minCm ? unit : undefined}
          notes={[
            country
              ? t(`regulations.countries.${country}`)
              : index > 0 && t("species.otherCountries"),
            tail && t("species.tailLength"),
            !minCm && t("species.limitMayApply"),
          ].filter((note) => typeof note === "string")}
        />
      ))}
    </Tiles>
  );
}
