import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DEPTH_LINES_M } from "@/ocean/measures";
import { useFormat } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { choose, useChoices } from "../choices";
import { BreakControls } from "./BreakControls";

const TOOLS = [
  { name: "myWater", icon: "funnel", path: "/my-water" },
  { name: "colours", icon: "color-palette", path: "/colours" },
  { name: "area", icon: "stats-chart", path: "/area" },
] as const;

export function MapTools(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { depthLines } = useChoices();
  const [shallow, deep] = DEPTH_LINES_M.map((depth) => format.measure("bathy", depth).text);
  return (
    <>
      <BreakControls />
      <Section rows>
        {TOOLS.map(({ name, icon, path }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`layers.${name}`)}
            subtitle={t(`layers.${name}Hint`)}
            onPress={() => router.push(path)}
          />
        ))}
        <SwitchRow
          icon="analytics"
          title={t("layers.depthLines")}
          subtitle={`${t("layers.depthLinesAt", { shallow, deep })}. ${t("common.notForNavigation")}.`}
          value={depthLines}
          onChange={(value) => choose({ depthLines: value })}
        />
      </Section>
    </>
  );
}
