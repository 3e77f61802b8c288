import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/ui/Button";
import { Pending } from "@/ui/Pending";
import { Sheet } from "@/ui/sheet/Sheet";
import { findCheckout } from "../checkout";
import { CheckoutPage } from "./CheckoutPage";

export function Checkout(): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string>();
  const [current = first, setCurrent] = useState<string>();

  useEffect(() => void findCheckout().then(setFirst), []);

  const openInBrowser = current && (
    <Button
      kind="secondary"
      icon="open-outline"
      label={t("licenses.openInBrowser")}
      onPress={() => Linking.openURL(current)}
    />
  );
  return (
    <Sheet
      title={t("licenses.buy")}
      subtitle={current && new URL(current).host}
      scroll={false}
      footer={openInBrowser}
    >
      {first ? <CheckoutPage url={first} onNavigate={setCurrent} /> : <Pending />}
    </Sheet>
  );
}
