import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { downloader, useDownload } from "@/downloads/appDownloader";
import { keyOfGrid, layerOf, type GridKey } from "@/downloads/keys";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { useGridWords } from "../hooks/useGridWords";
import { useWater } from "../hooks/useShown";
import { Palette } from "./ColourBar";
import { WhyMissing } from "./MissingLayer";

type Props = { gridKey: GridKey; role: "radio" | "checkbox"; chosen: boolean; onPress: () => void };

/** Picking a grid that is not on the phone downloads it; the row shows its size first. */
export function GridChoice({ gridKey, role, chosen, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const { grids, leftOut } = useWater(layerOf(gridKey));
  const grid = [...grids, ...leftOut].find((held) => keyOfGrid(held) === gridKey);
  const download = useDownload(gridKey);

  return (
    <Row
      role={role}
      aria-checked={chosen}
      disabled={!download.usable && (download.offline || download.unavailable)}
      title={t(`grids.${gridKey}`)}
      subtitle={
        grid ? (
          [words.origin(grid), words.staleness(grid)].filter(Boolean).join(" · ")
        ) : (
          <WhyMissing download={download} />
        )
      }
      leading={<Palette layerId={layerOf(gridKey)} width={34} height={34} radius={17} />}
      trailing={
        <Icon
          name={chosen ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          colour={chosen ? "accent" : "track"}
        />
      }
      onPress={() => {
        onPress();
        if (!download.usable && !(chosen && role === "checkbox"))
          void downloader.request([gridKey]);
      }}
    />
  );
}
