import { useMemo } from "react";
import { useRows, type Stored } from "@/platform/repository/hooks";
import { useFormat } from "@/preferences/format";
import { listSpecies, type ListedSpecies } from "../search";
import { speciesTable } from "../table";

export function useSpeciesList(): Stored<ListedSpecies[]> {
  const { data, failed } = useRows(speciesTable);
  const { language } = useFormat();
  return { data: useMemo(() => data && listSpecies(data, language), [data, language]), failed };
}
