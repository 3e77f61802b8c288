import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNow } from "@/platform/clock";
import { joinFacts } from "@/preferences/format";
import { foldName } from "@/preferences/names";
import { useColours } from "@/preferences/theme";
import { Icon } from "@/ui/Icon";
import { RADIUS } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/tones";
import { Touchable } from "@/ui/Touchable";
import { useNoticesStatus, type Notice } from "../notices";
import { useTimeWords } from "../useTimeWords";

type RowProps = Pick<Notice, "title" | "icon" | "tone" | "href"> & { detail: string };

/** A tinted line or two that leads to an alert or a rule. */
export function NoticeRow({ title, detail, icon, tone, href }: RowProps): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColours()[fill];
  return (
    <Touchable style={[styles.row, { backgroundColor }]} onPress={() => router.push(href)}>
      <Icon name={icon} size={20} colour={ink} />
      <View style={styles.words}>
        <Text variant="label" colour={ink}>
          {title}
        </Text>
        {detail !== "" && (
          <Text variant="detail" colour={ink}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} colour={ink} />
    </Touchable>
  );
}

type Props = { notices: Notice[]; shownAtFirst: number; testID: string };

const SHOWN_PER_TAP = 20;

export function NoticeList({ notices, shownAtFirst, testID }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTimeWords(useNow(), { brief: true });
  const [shown, setShown] = useState(shownAtFirst);
  const status = useNoticesStatus();
  if (notices.length === 0) {
    // Until they have been read, silence would pass for "nothing applies".
    return status !== "read" && <Text variant="detail">{t(`regulations.${status}`)}</Text>;
  }

  function detailOf({ alert, rule, rough, title, placeName }: Notice): string {
    if (alert) {
      const type = t(`alerts.types.${alert.type}`);
      return joinFacts([!foldName(title).includes(foldName(type)) && type, words.ofAlert(alert)]);
    }
    const closedToAll = rule.effect === "closed" && rule.areaGeoJson && !rule.speciesIds.length;
    return joinFacts([
      rough && placeName && title,
      closedToAll && t("regulations.closedArea"),
      words.ofRule(rule),
    ]);
  }

  return (
    <View testID={testID} style={styles.list}>
      {notices.slice(0, shown).map((notice) => (
        <NoticeRow
          key={notice.id}
          icon={notice.icon}
          tone={notice.tone}
          href={notice.href}
          title={
            notice.rough
              ? t("regulations.near", { name: notice.placeName || notice.title })
              : notice.title
          }
          detail={detailOf(notice)}
        />
      ))}
      {notices.length > shown && (
        <Touchable style={styles.row} onPress={() => setShown(shown + SHOWN_PER_TAP)}>
          <Icon name="chevron-down" size={20} colour="accent" />
          <Text variant="label" colour="accent">
            {t("regulations.more", { total: notices.length - shown })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
});
