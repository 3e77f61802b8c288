import type { z } from "zod";
import { PROBLEMS, type Problem } from "@server/content/inputs/problems";
import type { Publisher } from "@server/content/publisher";
import type { Drafts, Kind } from "@server/content/store";
import type { Words } from "../words/en";
import type { Typed } from "./controls";
import { fieldAt, inputFromTyped } from "./values";

export type FieldErrors = Record<string, string | undefined>;

const PROBLEM_BY_MESSAGE = new Map<string, Problem>(
  (Object.keys(PROBLEMS) as Problem[]).map((problem) => [PROBLEMS[problem], problem]),
);

export function explain(issue: z.core.$ZodIssue, { problems, limits }: Words): string {
  if (issue.input === null) return problems.required;
  const problem = PROBLEM_BY_MESSAGE.get(issue.message);
  if (problem) return problems[problem];
  switch (issue.code) {
    case "too_big":
      if (issue.origin === "string") return limits.tooLong(issue.maximum);
      return (issue.origin === "array" ? limits.tooMany : limits.tooBig)(issue.maximum);
    case "too_small":
      return limits.tooSmall(issue.minimum);
    case "invalid_type":
      if (issue.expected === "object") return limits.notPosition;
      return issue.expected === "int" ? limits.notWhole : limits.notNumber;
    default:
      return limits.notOffered;
  }
}

/** Holds a form to the same rules as a script's call, and words the faults for the editor. */
export function checkForm<K extends Kind>(
  { inputs }: Publisher,
  kind: K,
  typed: Typed,
  words: Words,
): { draft?: Drafts[K]; errors: FieldErrors } {
  const { data, error } = inputs[kind].safeParse(inputFromTyped(kind, typed), {
    reportInput: true,
  });
  const errors: FieldErrors = {};
  for (const issue of error?.issues ?? []) {
    errors[fieldAt(issue.path, kind, typed)] ??= explain(issue, words);
  }
  return { draft: data, errors };
}
