import type { Expense, Transfer, TypedRecord } from "@couple-expenses/types";

/** The balance formula in its plainest form, sharing no code with the product: the live entries that pass `counts`. */
export const naiveBalance = (
    records: readonly TypedRecord[],
    counts: (entry: Expense | Transfer) => boolean = () => true
): number => {
    let balance = 0;
    for (const { type, record } of records) {
        if (type === "expenses" && !record.deleted && counts(record)) {
            if (record.payerId === "A") {
                balance += Math.round((record.amountCents * (100 - record.shareASnapshot)) / 100);
            } else {
                balance -= Math.round((record.amountCents * record.shareASnapshot) / 100);
            }
        }
        if (type === "transfers" && !record.deleted && counts(record)) {
            balance += record.fromId === "A" ? record.amountCents : -record.amountCents;
        }
    }
    return balance;
};
