import type { Entry, PersonId } from "@couple-expenses/types";
import { categoryIdFor } from "./categories";
import { ALL_TIME, type Period } from "./days";
import { pagesWithin, type Ledger, type MonthPage } from "./ledger";
import { memoByRef } from "./memo";
import { foldedName } from "./merchants";
import { isExpense } from "./money";
import { allRows } from "./table";
import { foldText } from "./text";

/** An entry must meet all that are given. */
export interface Criteria extends Partial<Period> {
    text?: string;
    categoryIds?: readonly string[];
    payerId?: PersonId;
    leastCents?: number;
    mostCents?: number;
    kind?: "expense" | "transfer";
}

export interface SearchResult {
    entries: Entry[];
    expenseCents: number;
    transferCents: number;
}

const foldedNotes = memoByRef(({ entries }: MonthPage): readonly string[] =>
    entries.map(({ note }) => (note === "" ? "" : foldText(note)))
);

const idsOf = (rows: readonly { id: string }[]): ReadonlySet<string | null> => new Set(rows.map(({ id }) => id));

export const search = (ledger: Ledger, criteria: Criteria): SearchResult => {
    const { categoryIds = [], payerId, leastCents = 0, mostCents = Infinity, kind } = criteria;
    const text = foldText(criteria.text ?? "");
    const merchants = idsOf(
        text === "" ? [] : allRows(ledger.merchants).filter((row) => foldedName(row).includes(text))
    );
    const categories = new Set([
        ...categoryIds,
        ...idsOf(allRows(ledger.categories).filter(({ id }) => categoryIds.includes(categoryIdFor(ledger, id)))),
    ]);
    const meetsFields = (entry: Entry): boolean =>
        entry.amountCents >= leastCents &&
        entry.amountCents <= mostCents &&
        (isExpense(entry)
            ? kind !== "transfer" &&
              (payerId === undefined || entry.payerId === payerId) &&
              (categories.size === 0 || categories.has(entry.categoryId))
            : kind !== "expense" && (payerId === undefined || entry.fromId === payerId) && categories.size === 0);

    const result: SearchResult = { entries: [], expenseCents: 0, transferCents: 0 };
    for (const page of pagesWithin(ledger, { from: criteria.from ?? ALL_TIME.from, to: criteria.to ?? ALL_TIME.to })) {
        const notes = text === "" ? null : foldedNotes(page);
        page.entries.forEach((entry, index) => {
            if (
                meetsFields(entry) &&
                (notes === null ||
                    notes[index]?.includes(text) ||
                    (isExpense(entry) && merchants.has(entry.merchantId)))
            ) {
                result.entries.push(entry);
                result[isExpense(entry) ? "expenseCents" : "transferCents"] += entry.amountCents;
            }
        });
    }
    return result;
};
