import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { StackParams, TabParams } from "@/data/navigation";

interface GoTo {
  tab: (name: keyof TabParams) => void;
  screen: (name: Exclude<keyof StackParams, "Tabs">) => void;
  back: () => void;
}

export function useGoTo(): GoTo {
  const navigation = useNavigation<NavigationProp<StackParams>>();
  return {
    tab: (screen) => navigation.navigate("Tabs", { screen }, { pop: true }),
    screen: (name) => navigation.navigate(name),
    back: () => navigation.goBack(),
  };
}
