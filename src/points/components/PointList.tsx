import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useOrigin, type Origin } from "@/boat/origin";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import { useRows } from "@/platform/repository/hooks";
import { rememberedStore, useStore } from "@/platform/stores";
import { Button, ButtonRow } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Field } from "@/ui/Field";
import { Notice } from "@/ui/Notice";
import { Pending } from "@/ui/Pending";
import { Row } from "@/ui/Row";
import { Segmented } from "@/ui/Segmented";
import { Sheet, SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { useWriteAttempt } from "@/ui/useWriteAttempt";
import { useGpx } from "../hooks/useGpx";
import { findPoints, ORDERS, sortPoints, type Order } from "../list";
import { pointTable } from "../points";
import { deleteWithUndo } from "../undo";
import { PointRow, Tick } from "./PointRow";

const listChoices = rememberedStore(
  "point-list",
  z.object({ order: z.enum(ORDERS).catch("name") }),
);

function setOrder(order: Order): void {
  listChoices.order = order;
}

function OrderPicker({ order, origin }: { order: Order; origin: Origin | null }): ReactNode {
  const { t } = useTranslation();
  const options = ORDERS.map((value) => ({ value, label: t(`points.orders.${value}`) }));
  const measured = origin ? (
    <Text variant="detail">{t(`points.from.${origin.kind}`, { name: "", ...origin })}</Text>
  ) : (
    <Notice text={t("points.noOrigin")} />
  );
  return (
    <>
      <Segmented label={t("points.order")} options={options} value={order} onChange={setOrder} />
      {order === "distance" && measured}
    </>
  );
}

/** The origin as first seen, so that rows don't change places under a finger as the boat moves. */
function useSteadyOrigin(origin: Origin | null): Origin | null {
  const [steady, setSteady] = useState(origin);
  if (steady?.kind !== origin?.kind) setSteady(origin);
  return steady;
}

export function PointList(): ReactNode {
  const { t } = useTranslation();
  const { data, failed } = useRows(pointTable);
  const { order } = useStore(listChoices);
  const origin = useOrigin();
  const from = useSteadyOrigin(order === "distance" ? origin : null);
  const [query, setQuery] = useState("");
  const wanted = useDeferredValue(query);
  const points = useMemo(() => sortPoints(data ?? [], order, from), [data, order, from]);
  const found = useMemo(() => findPoints(points, wanted), [points, wanted]);

  /** Null unless the user is selecting. */
  const [ticked, setTicked] = useState<Set<string> | null>(null);
  const selected = useMemo(() => points.filter(({ id }) => ticked?.has(id)), [points, ticked]);
  const allTicked = found.every(({ id }) => ticked?.has(id));
  const tick = useCallback((ids: string[], on: boolean) => {
    setTicked((before) => {
      const after = new Set(before);
      ids.forEach((id) => (on ? after.add(id) : after.delete(id)));
      return after;
    });
  }, []);

  const gpx = useGpx();
  const { attemptDelete, failure } = useWriteAttempt();
  async function deleteSelected(): Promise<void> {
    const question = t("points.deleteManyTitle", { count: selected.length });
    if (!(await attemptDelete(question, () => deleteWithUndo(selected)))) return;
    setTicked(null);
    if (allTicked) setQuery("");
    gpx.dropReport();
  }

  const exported = ticked ? selected : points;
  const footer = (
    <ButtonRow>
      {ticked ? (
        <Button
          kind="destructive"
          label={t("common.delete")}
          disabled={selected.length === 0}
          onPress={deleteSelected}
        />
      ) : (
        <Button
          kind="secondary"
          label={t("points.gpx.import")}
          disabled={gpx.busy}
          onPress={gpx.importFile}
        />
      )}
      <Button
        kind="secondary"
        label={t("points.gpx.export")}
        disabled={exported.length === 0}
        onPress={() => gpx.exportPoints(exported)}
      />
    </ButtonRow>
  );

  const header = (
    <View style={styles.header}>
      {failure}
      {!ticked && gpx.report}
      {found.length > 0 && (
        <>
          {ticked ? (
            <Row
              role="checkbox"
              aria-checked={allTicked}
              title={t("points.selectAll", { count: found.length })}
              trailing={<Tick on={allTicked} />}
              onPress={() =>
                tick(
                  found.map(({ id }) => id),
                  !allTicked,
                )
              }
            />
          ) : (
            <OrderPicker order={order} origin={origin} />
          )}
          {!ticked && <SimulatedBadge />}
        </>
      )}
    </View>
  );

  const empty =
    points.length > 0 ? (
      <EmptyState icon="search" text={t("points.noMatch")} />
    ) : (
      <EmptyState icon="bookmark-outline" text={t("points.none")} />
    );

  const count = ticked
    ? t("points.selected", { chosen: selected.length, total: points.length })
    : t("points.count", { count: points.length });
  return (
    <Sheet
      title={t("points.title")}
      subtitle={points.length > 0 ? count : undefined}
      scroll={false}
      footer={footer}
    >
      {points.length > 0 && (
        <View style={styles.tools}>
          <View style={styles.search}>
            <Field search label={t("points.search")} value={query} onChangeText={setQuery} />
          </View>
          <Button
            kind="secondary"
            label={t(ticked ? "common.cancel" : "points.select")}
            onPress={() => setTicked(ticked ? null : new Set())}
          />
        </View>
      )}
      <SheetList
        data={found}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={data ? empty : <Pending failed={failed} />}
        renderItem={({ item }) => (
          <PointRow
            point={item}
            order={order}
            from={from && origin}
            ticked={ticked?.has(item.id)}
            onTick={tick}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  search: { flex: 1 },
  header: { gap: 8, paddingTop: 2 },
});
