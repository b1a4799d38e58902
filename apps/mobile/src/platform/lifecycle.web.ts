import type { Lifecycle } from "@couple-expenses/types";

export const lifecycle: Lifecycle = {
    // A page has no background task, so a hidden tab goes on polling, at the pace that the browser allows.
    isForeground: () => true,
    onResume: (listener) => {
        const onChange = (): unknown => document.hidden || listener();
        document.addEventListener("visibilitychange", onChange);
        return () => document.removeEventListener("visibilitychange", onChange);
    },
    onReconnect: (listener) => {
        window.addEventListener("online", listener);
        return () => window.removeEventListener("online", listener);
    },
};
