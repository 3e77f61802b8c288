import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { describeCoast, type ListedStation } from "../stations";

type Props = { station: ListedStation; onPress: () => void };

export function StationRow({ station, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, approximateTimes, distanceKm } = station;
  const details = (
    <>
      <Text variant="detail">{describeCoast(station, t)}</Text>
      {approximateTimes && <Badge tone="warning" label={t("tides.approximate")} />}
    </>
  );
  const distance =
    distanceKm === undefined ? undefined : (
      <Text variant="detail">{format.measure("span", distanceKm).text}</Text>
    );
  return (
    <Row
      icon="water"
      onPress={onPress}
      testID="station"
      title={name}
      subtitle={details}
      trailing={distance}
    />
  );
}
