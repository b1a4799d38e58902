import type { Day, Entry, Expense, PersonId, Position, Timestamp, TypedRecord } from "@couple-expenses/types";
import { categoryFor, categoryIdFor } from "./categories";
import type { Ledger } from "./ledger";
import { merchantNamed, merchantNameOf, positionIn } from "./merchants";
import { effectOfSplit, isExpense } from "./money";
import { RuleBroken } from "./ruleBroken";
import { findRow } from "./table";
import { planTransferWrite } from "./transfers";

export interface ExpenseDraft {
    id: string;
    amountCents: number;
    payerId: PersonId;
    merchantName: string;
    categoryId: string;
    /** A's percent if this expense has its own split; null takes the category's. */
    ownShareA: number | null;
    date: Day;
    note: string;
    position: Position | null;
}

export interface Author {
    meId: PersonId;
    now: Timestamp;
}

export const draftOf = (ledger: Ledger, expense: Expense): ExpenseDraft => ({
    id: expense.id,
    amountCents: expense.amountCents,
    payerId: expense.payerId,
    merchantName: merchantNameOf(ledger, expense.merchantId),
    categoryId: categoryIdFor(ledger, expense.categoryId),
    ownShareA: expense.ownSplit ? expense.shareASnapshot : null,
    date: expense.date,
    note: expense.note,
    position: positionIn(expense),
});

const shareAFor = (ledger: Ledger, draft: ExpenseDraft): number => {
    const category = categoryFor(ledger, draft.categoryId);
    if (category === undefined) {
        throw new RuleBroken("categoryMissing");
    }
    return draft.ownShareA ?? category.shareA;
};

/** The expense that saving the draft would store. Every save takes a new snapshot of the split. */
export const expenseFrom = (ledger: Ledger, draft: ExpenseDraft, { meId, now }: Author): Expense => {
    const stored = findRow(ledger.expenses, draft.id);
    const keepsMerchant = stored !== undefined && draft.merchantName === merchantNameOf(ledger, stored.merchantId);
    return {
        id: draft.id,
        currency: "EUR",
        recurringId: null,
        createdBy: meId,
        createdAt: now,
        ...stored,
        amountCents: draft.amountCents,
        payerId: draft.payerId,
        merchantId: keepsMerchant ? stored.merchantId : (merchantNamed(ledger, draft.merchantName, now)?.id ?? null),
        categoryId: draft.categoryId,
        date: draft.date,
        note: draft.note,
        lat: draft.position?.lat ?? null,
        lng: draft.position?.lng ?? null,
        shareASnapshot: shareAFor(ledger, draft),
        ownSplit: draft.ownShareA !== null,
        updatedAt: now,
        deleted: false,
    };
};

/** The merchant comes first, so that no stored expense points to a merchant that is not. */
export const planExpense = (ledger: Ledger, draft: ExpenseDraft, author: Author): TypedRecord[] => {
    const expense = expenseFrom(ledger, draft, author);
    const merchant = merchantNamed(ledger, draft.merchantName, author.now);
    const change: TypedRecord = { type: "expenses", record: expense };
    if (merchant === null) {
        return [change];
    }
    const isNewUse = findRow(ledger.expenses, draft.id)?.merchantId !== merchant.id;
    const used = {
        ...merchant,
        ...draft.position,
        lastCategoryId: draft.categoryId,
        useCount: merchant.useCount + (isNewUse ? 1 : 0),
        deleted: false,
    };
    return [{ type: "merchants", record: used }, change];
};

/**
 * The split to offer keeping, if saving would move money only because the category's split has changed since: the user
 * chose no new category and no new split.
 */
export const splitAtRisk = (ledger: Ledger, draft: ExpenseDraft): number | null => {
    const stored = findRow(ledger.expenses, draft.id);
    const choseNothing =
        stored !== undefined &&
        !stored.ownSplit &&
        draft.ownShareA === null &&
        categoryIdFor(ledger, stored.categoryId) === categoryIdFor(ledger, draft.categoryId);
    if (!choseNothing) {
        return null;
    }
    const effectAt = (shareASnapshot: number): number => effectOfSplit({ ...draft, shareASnapshot });
    return effectAt(stored.shareASnapshot) === effectAt(shareAFor(ledger, draft)) ? null : stored.shareASnapshot;
};

/** Deletes an entry, or brings it back. */
export const planDeleted = (ledger: Ledger, entry: Entry, deleted: boolean): TypedRecord[] =>
    isExpense(entry)
        ? [{ type: "expenses", record: { ...entry, deleted } }]
        : planTransferWrite(ledger, { ...entry, deleted });
