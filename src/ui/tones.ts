export const TONES = {
  neutral: { ink: "textMuted", fill: "card" },
  accent: { ink: "accent", fill: "accentSoft" },
  success: { ink: "success", fill: "successSoft" },
  warning: { ink: "warning", fill: "warningSoft" },
  danger: { ink: "danger", fill: "dangerSoft" },
} as const;

export type Tone = keyof typeof TONES;
