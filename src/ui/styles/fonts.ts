import semiBold from "@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf";

export const DISPLAY_FONT = "Figtree-SemiBold";
export const FONT_FILES = { [DISPLAY_FONT]: semiBold };
