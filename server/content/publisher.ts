import { createHash, randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import { hasEnded, type Alert } from "@/ocean/api/alerts";
import type { FolderFault } from "@server/dataFolder";
import { Refusal } from "@server/http/errors";
import { log } from "@server/log";
import type { Push } from "@server/push/push";
import { alertInput } from "./inputs/alert";
import { regulationInput, withoutSpecies } from "./inputs/regulation";
import { speciesInput } from "./inputs/species";
import type { ContentStore, Drafts, Kind, Records } from "./store";

/** Fields added since release 0.1.0. Blank ones stay out of an id, so that its requests still repeat. */
const LATER_FIELDS: Record<Kind, string[]> = {
  alerts: ["placeName"],
  regulations: [
    "areaGeoJson",
    "areaCircle",
    "areaRough",
    "placeName",
    "coast",
    "effectiveTo",
    "season",
    "effect",
  ],
  species: ["legalSizes", "drawing"],
};

export class EditConflict extends Refusal {
  constructor() {
    super(409, "Someone else changed this record. Fetch it again and redo your change.");
  }
}

export class StorageRefusal extends Refusal {
  constructor(readonly fault: FolderFault) {
    super(503, fault.message);
  }
}

/** Every change an editor can make, whether it comes from the page or from a script. */
export class Publisher {
  readonly inputs: { [K in Kind]: z.ZodType<Drafts[K]> } = {
    alerts: alertInput,
    regulations: regulationInput((id) => Boolean(this.store.find("species", id))),
    species: speciesInput,
  };

  constructor(
    readonly store: ContentStore,
    private readonly push: Push,
    private readonly storageFault: () => FolderFault | null,
  ) {}

  get<K extends Kind>(kind: K, id: string): Records[K] {
    const record = this.store.find(kind, id);
    if (!record) throw new Refusal(404, `There is no such record among the ${kind}`);
    return record;
  }

  /** Refuses `work` when what it stores would be lost. */
  writing<T>(work: () => T): T {
    const fault = this.storageFault();
    if (fault) throw new StorageRefusal(fault);
    return this.store.writing(work);
  }

  /** The same draft under the same `requestKey` is a repeat, and is stored and pushed once. */
  create<K extends Kind>(kind: K, draft: Drafts[K], requestKey?: string): Records[K] {
    const request = JSON.stringify([requestKey || randomUUID(), draft], (field, value) =>
      !value && LATER_FIELDS[kind].includes(field) ? undefined : value,
    );
    const id = createHash("sha256").update(request).digest("hex").slice(0, 20);
    const updatedAt = new Date().toISOString();
    const stamps = { id, updatedAt, ...(kind === "alerts" && { sentAt: updatedAt }) };
    const isNew = this.writing(() => {
      if (this.store.find(kind, id) !== undefined) return false;
      this.store.put(kind, id, { ...draft, ...stamps } as unknown as Records[K]);
      return true;
    });
    if (isNew) this.announce("added", kind, id);
    return this.get(kind, id);
  }

  /** `seenVersion` is the `updatedAt` of the record as the editor last saw it. */
  edit<K extends Kind>(
    kind: K,
    id: string,
    draft: Drafts[K],
    seenVersion: string,
    notifyAgain = false,
  ): Records[K] {
    const changed = this.writing(() => {
      const current = this.get(kind, id);
      const isLatest = current.updatedAt === seenVersion;
      if (this.isUnchanged(kind, current, draft) && !(notifyAgain && isLatest)) return false;
      if (!isLatest) throw new EditConflict();
      const notifies =
        kind === "alerts" && (notifyAgain || this.goesLiveFirst(id, draft as Drafts["alerts"]));
      this.putNextVersion(kind, { ...current, ...draft }, notifies);
      return true;
    });
    if (changed) this.announce("edited", kind, id);
    return this.get(kind, id);
  }

  remove(kind: Kind, id: string, seenVersion?: string): void {
    const removed = this.writing(() => {
      if (this.store.find(kind, id) === null) return false;
      const { updatedAt } = this.get(kind, id);
      if (seenVersion !== undefined && updatedAt !== seenVersion) throw new EditConflict();
      this.store.put(kind, id, null);
      if (kind === "species") this.unlinkSpecies(id);
      return true;
    });
    if (removed) this.announce("deleted", kind, id);
  }

  /** Brings a deleted record back as it last stood. A record that stands is left alone. */
  restore<K extends Kind>(kind: K, id: string): Records[K] {
    const restored = this.writing(() => {
      const [last] = this.store.earlierVersions(kind, id, 1);
      if (!last || this.store.find(kind, id)) return false;
      this.putNextVersion(kind, { ...last, ...this.draftOf(kind, last) });
      if (kind === "species") this.relinkSpecies(id);
      return true;
    });
    if (restored) this.announce("restored", kind, id);
    return this.get(kind, id);
  }

  /** A stored version as an editor could post it now: with today's fields and species. */
  draftOf<K extends Kind>(kind: K, record: Records[K]): Drafts[K] {
    const isGone = (id: string): boolean => !this.store.find("species", id);
    const input = "speciesIds" in record ? withoutSpecies(record, isGone) : record;
    return this.inputs[kind].safeParse(input).data ?? (input as unknown as Drafts[K]);
  }

  isUnchanged<K extends Kind>(kind: K, current: Records[K], draft: Drafts[K]): boolean {
    return isDeepStrictEqual(draft, this.draftOf(kind, current));
  }

  /** Whether this edit makes live an alert that never was, or revives one that was sent ended. */
  goesLiveFirst(id: string, edited: Drafts["alerts"]): boolean {
    const now = Date.now();
    if (hasEnded(edited, now)) return false;
    const versions = [this.get("alerts", id), ...this.store.earlierVersions("alerts", id)];
    const wasSavedEnded = (version: Alert): boolean =>
      hasEnded(version, Date.parse(version.updatedAt));
    const wasLive = versions.some((version, age) => {
      const replacedAt = age === 0 ? now : Date.parse(versions[age - 1].updatedAt);
      return !wasSavedEnded(version) && Date.parse(version.validFrom) <= replacedAt;
    });
    return versions.every(wasSavedEnded) || (!wasLive && Date.parse(edited.validFrom) <= now);
  }

  private announce(
    change: "added" | "edited" | "deleted" | "restored",
    kind: Kind,
    id: string,
  ): void {
    log("edit", `${change} ${kind}/${id}`);
    if (kind !== "alerts") return;
    const alert = this.store.find(kind, id);
    if (!alert) this.push.announceRevision({ withdrawnId: id });
    else if (change === "edited") this.push.announceRevision({ alert });
    else this.push.send(alert, this.push.tokens());
  }

  private unlinkSpecies(speciesId: string): void {
    for (const rule of this.store.list("regulations")) {
      if (!rule.speciesIds.includes(speciesId)) continue;
      this.putNextVersion(
        "regulations",
        withoutSpecies(rule, (id) => id === speciesId),
      );
      this.store.noteUnlinked(speciesId, rule);
    }
  }

  private relinkSpecies(speciesId: string): void {
    for (const { ruleId, effect } of this.store.takeUnlinked(speciesId)) {
      const rule = this.store.find("regulations", ruleId);
      if (!rule) continue;
      this.putNextVersion("regulations", {
        ...rule,
        speciesIds: [...rule.speciesIds, speciesId],
        effect: rule.speciesIds.length === 0 ? effect : rule.effect,
      });
    }
  }

  private putNextVersion<K extends Kind>(kind: K, record: Records[K], notifies = false): void {
    // Versions must differ even within one millisecond, or after the clock is set back.
    const next = Math.max(Date.now(), Date.parse(record.updatedAt) + 1);
    const updatedAt = new Date(next).toISOString();
    const stamps = notifies ? { updatedAt, notifiedAt: updatedAt } : { updatedAt };
    this.store.put(kind, record.id, { ...record, ...stamps });
  }
}
