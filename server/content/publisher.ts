import { createHash, randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import type { Alert } from "@/ocean/api/alerts";
import type { Draft } from "@/ocean/api/records";
import { Refusal } from "@server/http/errors";
import type { Push } from "@server/push/push";
import { alertInput } from "./inputs/alert";
import { regulationInput } from "./inputs/regulation";
import { speciesInput } from "./inputs/species";
import type { ContentStore, Kind, Records } from "./store";

export type Drafts = { [K in Kind]: Draft<Records[K]> };

export class EditConflict extends Refusal {
  constructor() {
    super(409, "Someone else changed this record. Fetch it again and redo your change.");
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
  ) {}

  get<K extends Kind>(kind: K, id: string): Records[K] {
    const record = this.store.find(kind, id);
    if (!record) throw new Refusal(404, `There is no such record among the ${kind}`);
    return record;
  }

  /** The same draft under the same `requestKey` is a repeat, and is stored and pushed once. */
  create<K extends Kind>(kind: K, draft: Drafts[K], requestKey?: string): Records[K] {
    const request = JSON.stringify([requestKey || randomUUID(), draft]);
    const id = createHash("sha256").update(request).digest("hex").slice(0, 20);
    const updatedAt = new Date().toISOString();
    const stamps = { id, updatedAt, ...(kind === "alerts" && { sentAt: updatedAt }) };
    const isNew = this.store.writing(() => {
      if (this.store.find(kind, id) !== undefined) return false;
      this.store.put(kind, id, { ...draft, ...stamps } as unknown as Records[K]);
      return true;
    });
    const record = this.get(kind, id);
    if (isNew && kind === "alerts") this.push.send(record as Alert, this.push.tokens());
    return record;
  }

  /** `seenVersion` is the `updatedAt` of the record as the editor last saw it. */
  edit<K extends Kind>(kind: K, id: string, draft: Drafts[K], seenVersion: string): Records[K] {
    this.store.writing(() => {
      const current = this.get(kind, id);
      const edited = { ...current, ...draft };
      if (isDeepStrictEqual(edited, current)) return;
      if (current.updatedAt !== seenVersion) throw new EditConflict();
      this.putNextVersion(kind, edited);
    });
    if (kind === "alerts") this.push.announceRevision();
    return this.get(kind, id);
  }

  remove(kind: Kind, id: string, seenVersion?: string): void {
    this.store.writing(() => {
      if (this.store.find(kind, id) === null) return;
      const { updatedAt } = this.get(kind, id);
      if (seenVersion !== undefined && updatedAt !== seenVersion) throw new EditConflict();
      this.store.put(kind, id, null);
      if (kind === "species") this.unlinkSpecies(id);
    });
    if (kind === "alerts") this.push.announceRevision();
  }

  private unlinkSpecies(speciesId: string): void {
    for (const rule of this.store.list("regulations")) {
      if (!rule.speciesIds.includes(speciesId)) continue;
      const speciesIds = rule.speciesIds.filter((id) => id !== speciesId);
      this.putNextVersion("regulations", { ...rule, speciesIds });
    }
  }

  private putNextVersion<K extends Kind>(kind: K, record: Records[K]): void {
    // Versions must differ even within one millisecond, or after the clock is set back.
    const next = Math.max(Date.now(), Date.parse(record.updatedAt) + 1);
    this.store.put(kind, record.id, { ...record, updatedAt: new Date(next).toISOString() });
  }
}
