import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

/** Those with no button on the map. */
const SCREENS = [
  { name: "species", icon: "fish" },
  { name: "regulations", icon: "document-text" },
  { name: "licenses", icon: "card" },
  { name: "guide", icon: "help-circle" },
  { name: "about", icon: "information-circle" },
] as const;

export function ScreenLinks({ first }: { first: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section rows>
      {first}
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
