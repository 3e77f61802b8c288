import { useMemo, type ReactNode } from "react";
import { gridKey } from "@/downloads/keys";
import { useShown, useWeek } from "@/layers/hooks/useShown";
import type { LayerId } from "@/ocean/api/layers";
import { useRow } from "@/platform/repository/hooks";
import { knownReading, readingId, readingTable, type KnownReading, type Place } from "../readings";

type Props = {
  point: Place;
  layerId: LayerId;
  children: (readings: { live?: KnownReading; earlier?: KnownReading }) => ReactNode;
};

/** The latest water's answer at a point or, failing that, the newest value of the week or on record. */
export function PointReading(props: Props): ReactNode {
  const { point, layerId, children } = props;
  const water = useShown().latest[layerId];
  const live = useMemo(() => knownReading(water, point), [water, point]);
  // Apart, so that a long list in clear weather asks nothing of the database.
  return live ? children({ live }) : <EarlierReading {...props} />;
}

function EarlierReading({ point, layerId, children }: Props): ReactNode {
  const week = useWeek(layerId);
  const high = useRow(readingTable, readingId(point.id, gridKey(layerId, "high"))).data;
  const standard = useRow(readingTable, readingId(point.id, layerId)).data;
  const earlier = useMemo(
    () =>
      [...week.map(({ water }) => knownReading(water, point)), high, standard]
        .flatMap((reading) => reading ?? [])
        .sort((a, b) => Date.parse(b.dataDate ?? "") - Date.parse(a.dataDate ?? ""))
        .at(0),
    [week, point, high, standard],
  );
  return children({ earlier });
}
