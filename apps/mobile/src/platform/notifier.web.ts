import type { Notifier } from "@couple-expenses/types";

export const notifier: Notifier = {
    requestPermission: async () => "Notification" in window && (await Notification.requestPermission()) === "granted",
    show: async ({ title, body }) => {
        try {
            void new Notification(title, { body });
        } catch {
            // Browsers on phones show notifications only through a service worker.
            await (await navigator.serviceWorker.getRegistration())?.showNotification(title, { body });
        }
    },
};
