import { addEventListener, configure } from "@react-native-community/netinfo";
import type { NetworkService } from "../types";

export const phoneNetwork: NetworkService = {
  watch(listener) {
    // Left to itself, NetInfo would test the connection by calling a host that is none of ours.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
