import { QueryClientProvider } from "@tanstack/react-query";
import { Provider } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { queryClientAtom } from "@/atoms/services";
import { createAppStore, startUp } from "@/atoms/start-up";
import type { Services } from "@/services/types";
import { Shell } from "./shell";

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => startUp(store), [store]);

  return (
    <Provider store={store}>
      <QueryClientProvider client={store.get(queryClientAtom)}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <Shell />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </Provider>
  );
}
