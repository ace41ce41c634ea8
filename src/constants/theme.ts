import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import type { TextStyle } from "react-native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

export const FONT = { regular: "Inter_400Regular", strong: "Inter_600SemiBold" } as const;

// The weight lies in the font file. Asking for another as well would make Android fall back to its own typeface.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: "400" as const, letterSpacing: 0 });
const tabular: Pick<TextStyle, "fontVariant"> = { fontVariant: ["tabular-nums"] };
const type = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  ...face(fontFamily),
  ...tabular,
  fontSize,
  lineHeight,
});

const fonts = {
  ...MD3LightTheme.fonts,
  displaySmall: type(FONT.strong, 38, 44),
  headlineSmall: type(FONT.strong, 20, 26),
  titleLarge: type(FONT.strong, 20, 26),
  titleMedium: type(FONT.strong, 16, 22),
  titleSmall: type(FONT.strong, 14, 20),
  bodyLarge: type(FONT.regular, 16, 22),
  bodyMedium: type(FONT.regular, 14, 20),
  bodySmall: type(FONT.regular, 12, 17),
  labelLarge: type(FONT.strong, 14, 20),
  labelMedium: type(FONT.strong, 12, 17),
  labelSmall: type(FONT.strong, 11, 15),
  default: face(FONT.regular),
  regular: face(FONT.regular),
  medium: face(FONT.strong),
  bold: face(FONT.strong),
  heavy: face(FONT.strong),
};

const LIGHT = {
  primary: "#0F5160",
  onPrimary: "#FFFFFF",
  primaryContainer: "#CBE5EA",
  onPrimaryContainer: "#06303A",
  secondary: "#66594A",
  secondaryContainer: "#EDE3D3",
  onSecondaryContainer: "#2B2114",
  tertiary: "#AD4A18",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#FBE6DA",
  onTertiaryContainer: "#431805",
  error: "#B0201A",
  onError: "#FFFFFF",
  errorContainer: "#FDE0DC",
  onErrorContainer: "#4A0906",
  background: "#ECF1F2",
  onBackground: "#151D20",
  surface: "#FBFDFD",
  onSurface: "#151D20",
  surfaceVariant: "#DDE6E8",
  onSurfaceVariant: "#445257",
  outline: "#718085",
  outlineVariant: "#CFDADC",
  inverseSurface: "#202C30",
  inverseOnSurface: "#EFF4F5",
  inversePrimary: "#9AD5E2",
  backdrop: "rgba(12, 30, 36, 0.5)",
};

const DARK: typeof LIGHT = {
  primary: "#FF9142",
  onPrimary: "#1F0F03",
  primaryContainer: "#4E2D14",
  onPrimaryContainer: "#FFDEC6",
  secondary: "#D3CABE",
  secondaryContainer: "#2E2A25",
  onSecondaryContainer: "#F4EDE3",
  tertiary: "#F2AE7E",
  onTertiary: "#33170A",
  tertiaryContainer: "#3A2819",
  onTertiaryContainer: "#FCE3D2",
  error: "#FF8C82",
  onError: "#3A0704",
  errorContainer: "#452220",
  onErrorContainer: "#FFDCD8",
  background: "#0D0F10",
  onBackground: "#F1F3F3",
  surface: "#1A1D1F",
  onSurface: "#F1F3F3",
  surfaceVariant: "#2B3033",
  onSurfaceVariant: "#B9C1C4",
  outline: "#868F93",
  outlineVariant: "#363C3F",
  inverseSurface: "#EDF0F0",
  inverseOnSurface: "#1A1D1F",
  inversePrimary: "#9C4306",
  backdrop: "rgba(0, 0, 0, 0.66)",
};

function merge(paper: MD3Theme, navigation: NavigationTheme, palette: typeof LIGHT): MD3Theme & NavigationTheme {
  const { surface } = palette;
  return {
    ...paper,
    roundness: 2,
    fonts,
    colors: {
      ...navigation.colors,
      ...paper.colors,
      ...palette,
      card: surface,
      text: palette.onSurface,
      border: palette.outlineVariant,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

/** Each theme serves both Paper and the navigators. */
export const THEMES = {
  light: merge(MD3LightTheme, DefaultTheme, LIGHT),
  dark: merge(MD3DarkTheme, DarkTheme, DARK),
} as const;
