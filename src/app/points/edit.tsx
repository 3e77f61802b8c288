import { randomUUID } from "expo-crypto";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hrefOf } from "@/map/selection";
import { contains, REGION } from "@/ocean/region";
import { PointForm } from "@/points/components/PointForm";
import { WithPoint } from "@/points/components/WithPoint";
import { openSheet } from "@/ui/sheet/navigation";

export default function EditPointRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, lat, lon } = useLocalSearchParams<{ id?: string; lat?: string; lon?: string }>();
  const [newId] = useState(randomUUID);
  if (id) {
    return (
      <WithPoint id={id}>
        {(point) => <PointForm title={t("points.edit")} point={point} onSaved={router.back} />}
      </WithPoint>
    );
  }

  const position = { lat: parseFloat(lat ?? ""), lon: parseFloat(lon ?? "") };
  // The probe says what is wrong with a position.
  if (!contains(REGION, position))
    return <Redirect href={hrefOf({ kind: "water", id: `${lat},${lon}` })} />;
  return (
    <PointForm
      title={t("points.new")}
      point={{ id: newId, name: "", note: "", ...position }}
      onSaved={() => openSheet(hrefOf({ kind: "point", id: newId }))}
    />
  );
}
