import {
    categoryFor,
    debtOf,
    FIRST_DAY,
    isExpense,
    merchantNameOf,
    percentOf,
    settlementPaidBy,
    type Ledger,
    type Names,
    type Period,
} from "@couple-expenses/core";
import { longDay, moneyFormat, t } from "@couple-expenses/translations";
import type { Day, Entry, Expense } from "@couple-expenses/types";

export const money = moneyFormat();

const debtSentence = (verb: "owes" | "pays" | "paid" | "inFavour", names: Names, cents: number): string | null => {
    const debt = debtOf(cents);
    return (
        debt &&
        t(`balance.${verb}`, {
            debtor: names[debt.debtorId],
            creditor: names[debt.creditorId],
            amount: money.amount(debt.cents),
        })
    );
};

export const balanceSentence = (names: Names, cents: number): string =>
    debtSentence("owes", names, cents) ?? t("balance.even");

export const paymentSentence = (names: Names, cents: number): string =>
    debtSentence("pays", names, cents) ?? t("settle.nothingToPay");

export const paidSentence = (names: Names, cents: number): string =>
    debtSentence("paid", names, cents) ?? t("settlements.wereEven");

export const favourPhrase = (names: Names, cents: number): string | null => debtSentence("inFavour", names, cents);

export const percentsOf = (shareA: number): { percentA: number; percentB: number } => ({
    percentA: shareA,
    percentB: percentOf("B", shareA),
});

export const ratioText = (shareA: number): string => t("entry.ratio", percentsOf(shareA));

export const splitText = (names: Names, shareA: number): string =>
    shareA === 0 || shareA === 100 ? t("entry.onlyFor", { name: shareA === 0 ? names.B : names.A }) : ratioText(shareA);

export const categoryName = (ledger: Ledger, id: string): string =>
    categoryFor(ledger, id)?.name ?? t("entry.unknownCategory");

export const purchaseTitle = (
    ledger: Ledger,
    { merchantId, categoryId }: Pick<Expense, "merchantId" | "categoryId">
): string => merchantNameOf(ledger, merchantId) || categoryName(ledger, categoryId);

export const entryTitle = (ledger: Ledger, entry: Entry): string =>
    isExpense(entry)
        ? purchaseTitle(ledger, entry)
        : t(settlementPaidBy(ledger, entry) === null ? "entry.transfer" : "entry.settlingTransfer");

export const periodText = ({ from, to }: Period, today: Day): string => {
    if (from === FIRST_DAY || from > to) {
        return t(from > to ? "period.only" : "period.upTo", { to: longDay(to, today) });
    }
    return from === to ? longDay(to, today) : t("period.range", { from: longDay(from, today), to: longDay(to, today) });
};
