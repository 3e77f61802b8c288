export function kilobytes(bytes: number): string {
  return `${Math.ceil(bytes / 1000)} kB`;
}

export function percent(share: number): string {
  return `${Number((share * 100).toPrecision(2))}%`;
}

export function utcMinute(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 16)}Z`;
}

/** Rows of cells, as lines whose columns line up. */
export function aligned(rows: string[][]): string {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  const padded = rows.map((row) => row.map((cell, column) => cell.padEnd(widths[column])));
  return padded.map((row) => row.join("  ").trimEnd()).join("\n");
}
