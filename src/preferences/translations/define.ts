export type Language = "es" | "en";

/** The compiler refuses Spanish that lacks a key of the English, or has one more. */
export function defineStrings<T>(en: T, es: NoInfer<T>): Record<Language, T> {
  return { en, es };
}
