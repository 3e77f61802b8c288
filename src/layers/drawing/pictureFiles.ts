import type { Frame } from "@/ocean/picture/lattice";
import type { Bounds } from "@/ocean/region";
import type { Work } from "@/ocean/work";

import type { Frames } from "./frames";
import type { LayerPictures, Picture } from "./types";

type Painter = (frame: Frame, hole?: Bounds) => Work<Uint8Array>;

/** Where the map library reads pictures from. */
export type PictureFolder = {
  storePicture(png: Uint8Array): string;
  releasePicture(url: string): void;
};

/** Owns the picture files of one map layer, and paints again only those whose inputs changed. */
export class PictureFiles {
  private readonly inputsOf = new Map<Picture, string>();
  /** Those of the drawing under way, or of the last one made. */
  private newest: Picture[] = [];
  private showing: (Picture | null)[] = [];

  constructor(private readonly folder: PictureFolder) {}

  *draw({ detail, backdrop }: Frames, inputs: unknown[], paint: Painter): Work<LayerPictures> {
    this.newest = [];
    return {
      detail: detail && (yield* this.picture(inputs, paint, detail)),
      backdrop: backdrop && (yield* this.picture(inputs, paint, backdrop, detail?.bounds)),
    };
  }

  /** Frees the other files, but for those just replaced, which the map may still be reading. */
  keepOnly(shown: LayerPictures | null): void {
    const replaced = this.showing;
    this.showing = shown ? [shown.detail, shown.backdrop] : [];
    const needed = [...this.showing, ...replaced, ...this.newest];
    for (const picture of this.inputsOf.keys()) {
      if (needed.includes(picture)) continue;
      this.inputsOf.delete(picture);
      this.folder.releasePicture(picture.url);
    }
  }

  private *picture(inputs: unknown[], paint: Painter, frame: Frame, hole?: Bounds): Work<Picture> {
    const key = JSON.stringify([inputs, frame, hole]);
    // Only a picture on screen is reused: the system may have cleared another's file.
    const same = this.showing.find((shown) => shown && this.inputsOf.get(shown) === key);
    const picture = same ?? {
      url: this.folder.storePicture(yield* paint(frame, hole)),
      bounds: frame.bounds,
    };
    this.inputsOf.set(picture, key);
    this.newest.push(picture);
    return picture;
  }
}
