import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface Action {
  label: string;
  onPress: () => void;
}

/** What the snackbar says. */
export interface Notice {
  message: string;
  action?: Action;
}

/** A dialog with a button for each answer, beside Cancel. */
export interface Question {
  title: string;
  message: string;
  answers: { id: string; label: string; tone: "main" | "neutral" | "danger" }[];
}

export interface Menu {
  title: string;
  items: (Action & { icon: IconName; note?: string })[];
}

export interface NameRequest {
  title: string;
  help?: string;
  suggestion: string;
  /** Tells whether the name was saved. If not, the dialog stays open with what was typed. */
  save: (name: string) => Promise<boolean>;
}
