import { v4 } from "uuid";

// Not crypto.randomUUID, which a page served over plain HTTP lacks.
export const newId = (): string => v4();

export const defaultServerAddress = (): string => location.origin;

export const openSystemSettings: (() => Promise<void>) | null = null;

/** Browsers allow this on HTTPS and on localhost only. Elsewhere an open page works offline, but cannot be reloaded. */
export const keepAvailableOffline = (): void => {
    if (!__DEV__) {
        navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
    }
};
