import type { AlertType } from "@/ocean/api/alerts";
import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/tones";

export const TYPE_LOOKS: Record<AlertType, { icon: IconName; tone: Tone }> = {
  weather: { icon: "thunderstorm", tone: "warning" },
  red_tide: { icon: "water", tone: "danger" },
  ban: { icon: "ban", tone: "danger" },
  tournament: { icon: "trophy", tone: "success" },
  other: { icon: "megaphone", tone: "accent" },
};
