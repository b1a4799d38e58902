import type { Lifecycle } from "@couple-expenses/types";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { AppState } from "react-native";

export const lifecycle: Lifecycle = {
    isForeground: () => AppState.currentState !== "background",
    onResume: (listener) => {
        const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
        return () => subscription.remove();
    },
    onReconnect: (listener) => {
        // By default NetInfo pings Google to see whether the internet can be reached.
        configure({ reachabilityShouldRun: () => false });
        return addEventListener(({ isConnected }) => isConnected && listener());
    },
};
