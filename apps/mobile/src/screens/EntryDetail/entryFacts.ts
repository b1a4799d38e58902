import { findRow, isExpense, merchantNameOf, namesIn, positionIn, type Ledger } from "@couple-expenses/core";
import { longDay, t } from "@couple-expenses/translations";
import type { Entry, Expense } from "@couple-expenses/types";
import { categoryName, percentsOf, purchaseTitle } from "../../wording";

type Fact = [label: string, value: string];

const recurrenceOf = (ledger: Ledger, { recurringId }: Expense): string => {
    const stored = findRow(ledger.recurring, recurringId ?? "");
    if (stored === undefined) {
        return "";
    }
    const template = t("detail.template", {
        frequency: t(`recurring.${stored.frequency}`),
        name: purchaseTitle(ledger, stored),
    });
    return stored.deleted ? t("detail.endedTemplate", { template }) : template;
};

const expenseFacts = (ledger: Ledger, expense: Expense): Fact[] => {
    const names = namesIn(ledger.persons);
    const split = t("field.shares", { nameA: names.A, nameB: names.B, ...percentsOf(expense.shareASnapshot) });
    const position = positionIn(expense);
    return [
        [t("field.payer"), names[expense.payerId]],
        [t("field.merchant"), merchantNameOf(ledger, expense.merchantId)],
        [t("field.category"), categoryName(ledger, expense.categoryId)],
        [t("expense.split"), expense.ownSplit ? t("detail.ownSplit", { split }) : split],
        [t("detail.location"), position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : ""],
        [t("detail.repeats"), recurrenceOf(ledger, expense)],
        [t("detail.addedBy"), expense.recurringId === null ? names[expense.createdBy] : ""],
    ];
};

/** Every field that has something in it. */
export const entryFacts = (ledger: Ledger, entry: Entry): Fact[] => {
    const names = namesIn(ledger.persons);
    const own: Fact[] = isExpense(entry)
        ? expenseFacts(ledger, entry)
        : [
              [t("transfer.from"), names[entry.fromId]],
              [t("transfer.to"), names[entry.toId]],
          ];
    const facts: Fact[] = [[t("field.date"), longDay(entry.date)], ...own, [t("field.note"), entry.note]];
    return facts.filter(([, value]) => value !== "");
};
