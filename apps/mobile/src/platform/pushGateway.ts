import type { PushGateway } from "@couple-expenses/types";
import { notifier } from "./notifier";

/** With no push vendor nobody can be woken: the partner's phone raises the notification itself when it next syncs. */
export const localPushGateway: PushGateway = {
    register: async () => ((await notifier.requestPermission()) ? "local" : null),
    notifyPartner: async (expenseId) => {
        if (__DEV__) {
            console.info(`The partner will be told of expense ${expenseId} when their phone syncs.`);
        }
    },
};
