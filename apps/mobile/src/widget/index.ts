import type { AppStore } from "@couple-expenses/redux";

/** Only Android has the widget: see index.android.ts. */
export const connectWidget =
    (_store: AppStore): (() => Promise<void>) =>
    async () => {};
