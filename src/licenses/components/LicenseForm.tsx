import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/preferences/format";
import { FormField } from "@/ui/FormField";
import { FormSheet } from "@/ui/FormSheet";
import { saveLicense, type License } from "../licenses";
import { licenseRules, readExpiry, writeExpiry } from "../rules";
import { KindPicker } from "./KindPicker";

const IN_FULL = { weekday: "long", day: "numeric", month: "long", year: "numeric" } as const;

export function LicenseForm({ license }: { license: License | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [id] = useState(() => license?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(licenseRules(t, format)),
    defaultValues: {
      number: license?.number ?? "",
      kind: license?.kind ?? "angler",
      expiresOn: license ? writeExpiry(license.expiresOn, format) : "",
    },
  });
  const { date } = readExpiry(useWatch({ control: form.control, name: "expiresOn" }), format);

  return (
    <FormSheet
      title={t(license ? "licenses.edit" : "licenses.store")}
      form={form}
      onSave={(fields) => saveLicense({ ...license, ...fields, id })}
      onSaved={() => router.dismissTo("/licenses")}
    >
      {() => (
        <>
          <FormField
            name="number"
            label={t("licenses.number")}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus("expiresOn")}
          />
          <FormField
            name="expiresOn"
            label={t("licenses.expiry")}
            hint={date ? format.date(date, IN_FULL) : t("licenses.expiryExample")}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <KindPicker />
        </>
      )}
    </FormSheet>
  );
}
