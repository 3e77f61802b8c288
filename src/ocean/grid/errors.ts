export class GridFormatError extends Error {
  readonly reason: "corrupt" | "newer-version";

  constructor(reason: GridFormatError["reason"], message: string) {
    super(message);
    this.name = "GridFormatError";
    this.reason = reason;
  }
}

export function corrupt(cause: string): GridFormatError {
  return new GridFormatError("corrupt", `The grid file is damaged: ${cause}.`);
}
