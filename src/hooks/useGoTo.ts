import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { blockTapsAtom } from "@/atoms/tap-guard";
import type { StackParams, TabParams } from "@/data/navigation";

interface GoTo {
  tab: (name: keyof TabParams) => void;
  screen: (name: Exclude<keyof StackParams, "Tabs">) => void;
  back: () => void;
}

export function useGoTo(): GoTo {
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const blockTaps = useSetAtom(blockTapsAtom);
  return {
    tab(screen) {
      blockTaps();
      navigation.navigate("Tabs", { screen }, { pop: true });
    },
    screen: (name) => navigation.navigate(name),
    back: () => navigation.goBack(),
  };
}
