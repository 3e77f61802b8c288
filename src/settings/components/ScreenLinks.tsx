import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const SCREENS = [
  { name: "species", icon: "fish" },
  { name: "regulations", icon: "document-text" },
  { name: "licenses", icon: "card" },
  { name: "points", icon: "location" },
  { name: "tide", icon: "moon" },
  { name: "inbox", icon: "notifications" },
  { name: "downloads", icon: "cloud-download" },
  { name: "about", icon: "information-circle" },
] as const;

export function ScreenLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section rows>
      {SCREENS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`settings.links.${name}`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </Section>
  );
}
