import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { proxy } from "valtio/vanilla";
import { useCourse } from "@/boat/course";
import { useOrigin } from "@/boat/origin";
import { hrefOf, selectionAt } from "@/map/selection";
import { contains, REGION } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { writeMinutes } from "@/preferences/coordinates";
import { Field } from "@/ui/Field";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { openSheet } from "@/ui/sheet/navigation";
import { Sheet, SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";
import { Text } from "@/ui/Text";
import {
  findPlaces,
  findPositions,
  indexPlaces,
  type Found,
  type NamedPlace,
  type Reading,
} from "../find";

type Result = Reading | Found;

const ICONS = { point: "bookmark", port: "boat", town: "business" } as const;

/** Outlives the sheet, so that a slip is mended without typing it all again. */
const typed = proxy({ text: "" });

function setText(text: string): void {
  typed.text = text;
}

function open(result: Result): void {
  Keyboard.dismiss();
  openSheet(hrefOf("id" in result ? { kind: "point", id: result.id } : selectionAt(result)));
}

function ResultRow({ result, course }: { result: Result; course: string | null }): ReactNode {
  const { t } = useTranslation();
  const position = writeMinutes(result, t);
  const row = { testID: "result", onPress: () => open(result) };
  if ("kind" in result) {
    const countries: Record<string, string> = t("tides.countries", { returnObjects: true });
    const kind = t(`search.kinds.${result.kind}`);
    const what = result.kind === "port" ? `${kind}, ${countries[result.country]}` : kind;
    const subtitle = `${what}\n${course ?? position}`;
    return <Row {...row} icon={ICONS[result.kind]} title={result.name} subtitle={subtitle} />;
  }
  const where = contains(REGION, result) ? course : t("probe.outside");
  const subtitle = [t(`search.readAs.${result.notation}`), where].filter(Boolean).join("\n");
  return <Row {...row} icon="locate" title={position} subtitle={subtitle} />;
}

/** Finds ports, towns and these saved points by name, and reads positions. */
export function Search({ points }: { points?: (NamedPlace & { id: string })[] }): ReactNode {
  const { t } = useTranslation();
  const [origin, course] = [useOrigin(), useCourse()];
  const { text } = useStore(typed);
  const [submitted, setSubmitted] = useState<string | null>(null);
  const index = useMemo(() => indexPlaces(points ?? []), [points]);
  const { results, readings, problem } = useMemo(() => {
    const [places, read] = [findPlaces(index, text), findPositions(text)];
    // "26 2" is far more likely a point's name than a place in the Sahara.
    const readings = read.readings.filter((one) => places.length === 0 || contains(REGION, one));
    const results = [...readings, ...places];
    return { results, readings, problem: results.length === 0 ? read.problem : undefined };
  }, [index, text]);

  function submit(): void {
    setSubmitted(text);
    if (readings.length > 1) Keyboard.dismiss();
    else if (results.length > 0) open(results[0]);
  }

  const isName = problem === "unreadable" && !/\d/.test(text);
  const trouble =
    problem && text.trim() && t(isName ? "search.noMatch" : `search.problems.${problem}`);
  return (
    <Sheet title={t("search.title")} scroll={false}>
      <View style={styles.field}>
        <Field
          search
          autoFocus
          selectTextOnFocus
          label={t("search.field")}
          // Half-typed text is not yet a mistake.
          hint={trouble}
          error={submitted === text ? trouble : undefined}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          submitBehavior="submit"
          autoCapitalize="none"
          enterKeyHint="go"
        />
      </View>
      <SheetList
        data={results}
        keyExtractor={(_, at) => String(at)}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          readings.length > 1 ? (
            <Notice tone="warning" icon="help-circle" text={t("search.problems.ambiguous")} />
          ) : null
        }
        ListEmptyComponent={text.trim() ? null : <Text colour="textMuted">{t("search.hint")}</Text>}
        renderItem={({ item }) => (
          <ResultRow result={item} course={origin && course(origin, item)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 8 },
});
