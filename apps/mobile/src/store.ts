import { createHttpBackend } from "@couple-expenses/api";
import { partnerOf, sumOf } from "@couple-expenses/core";
import { createAppStore, selectLedger, selectMeId, selectNames, type AppStore } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import type { Expense } from "@couple-expenses/types";
import { lifecycle } from "./platform/lifecycle";
import { locator } from "./platform/locator";
import { notifier } from "./platform/notifier";
import { localPushGateway } from "./platform/pushGateway";
import { secrets } from "./platform/secrets";
import { storage } from "./platform/storage";
import { newId } from "./platform/system";
import { entryTitle, money } from "./wording";

const announce = (expenses: readonly Expense[]): Promise<void> => {
    const state = store.getState();
    const name = selectNames(state)[partnerOf(selectMeId(state))];
    const amount = money.amount(sumOf(expenses, ({ amountCents }) => amountCents));
    const only = expenses.length === 1 ? expenses[0] : undefined;
    return notifier.show(
        only === undefined
            ? { title: t("notification.many", { name, count: expenses.length }), body: amount }
            : { title: t("notification.one", { name }), body: `${amount} · ${entryTitle(selectLedger(state), only)}` }
    );
};

/** One for the whole runtime: the screens and the background task share it. */
export const store: AppStore = createAppStore({
    storage,
    secrets,
    lifecycle,
    locator,
    push: localPushGateway,
    connect: (address) => createHttpBackend(address),
    now: () => new Date(),
    newId,
    announce,
});
