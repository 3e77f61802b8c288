import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHomePort } from "@/boat/homePort";
import { Row } from "@/ui/Row";
import { nameReach } from "../reaches";

export function HomePortRow(): ReactNode {
  const { t } = useTranslation();
  const port = useHomePort();
  return (
    <Row
      icon="boat"
      title={t("home.title")}
      subtitle={port ? `${port.name} · ${nameReach(port.reachNmi, t)}` : t("home.none")}
      onPress={() => router.push("/home")}
    />
  );
}
