import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const KINDS = [
  { kind: "angler", icon: "person" },
  { kind: "spearfishing", icon: "fish" },
  { kind: "boat", icon: "boat" },
] as const;

export function LicenseGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("licenses.guideTitle")} rows>
      {KINDS.map(({ kind, icon }) => (
        <Row
          key={kind}
          icon={icon}
          title={t(`licenses.kinds.${kind}`)}
          subtitle={t(`licenses.guide.${kind}`)}
        />
      ))}
    </Section>
  );
}
