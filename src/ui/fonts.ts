import regular from "@assets/fonts/Inter-Regular.ttf";
import semiBold from "@assets/fonts/Inter-SemiBold.ttf";
import Ionicons from "@expo/vector-icons/Ionicons";

export const REGULAR = "Inter-Regular";
export const STRONG = "Inter-SemiBold";

export const FONT_FILES = { [REGULAR]: regular, [STRONG]: semiBold, ...Ionicons.font };
