import type { Entry, Expense, PersonId } from "@couple-expenses/types";

// Signed cents are always A's position: positive means that B owes A.

export type Split = Pick<Expense, "amountCents" | "payerId" | "shareASnapshot">;

export interface Debt {
    debtorId: PersonId;
    creditorId: PersonId;
    cents: number;
}

export const partnerOf = (id: PersonId): PersonId => (id === "A" ? "B" : "A");

export const isExpense = (entry: Entry): entry is Expense => entry.payerId !== undefined;

export const percentOf = (id: PersonId, shareA: number): number => (id === "A" ? shareA : 100 - shareA);

/** Turns A's position into that person's, and back. Subtracting, unlike negating, never gives -0. */
export const positionOf = (id: PersonId, cents: number): number => (id === "A" ? cents : 0 - cents);

/** What the partner who did not pay owes, rounded half up. */
const owedToPayer = ({ amountCents, payerId, shareASnapshot }: Split): number =>
    Math.floor((amountCents * percentOf(partnerOf(payerId), shareASnapshot) + 50) / 100);

/** The payer's share is the rest, so the two always add up to the amount. */
export const shareOf = (id: PersonId, split: Split): number =>
    id === split.payerId ? split.amountCents - owedToPayer(split) : owedToPayer(split);

export const effectOfSplit = (split: Split): number => positionOf(split.payerId, owedToPayer(split));

/** What an entry adds to the balance. */
export const effectOf = (entry: Entry): number => {
    if (entry.deleted) {
        return 0;
    }
    return isExpense(entry) ? effectOfSplit(entry) : positionOf(entry.fromId, entry.amountCents);
};

/** Null when the two are even. */
export const debtOf = (cents: number): Debt | null => {
    if (cents === 0) {
        return null;
    }
    const creditorId = cents > 0 ? "A" : "B";
    return { debtorId: partnerOf(creditorId), creditorId, cents: Math.abs(cents) };
};

/** Whole percentages that add up to 100: the largest remainders are rounded up. All 0 if there is nothing to share. */
export const wholePercentages = (parts: readonly number[]): number[] => {
    const total = parts.reduce((sum, part) => sum + part, 0);
    if (total === 0) {
        return parts.map(() => 0);
    }
    const shares = parts.map((part) => ({ percent: Math.floor((part * 100) / total), rest: (part * 100) % total }));
    const spare = shares.reduce((left, { percent }) => left - percent, 100);
    for (const share of [...shares].sort((first, second) => second.rest - first.rest).slice(0, spare)) {
        share.percent += 1;
    }
    return shares.map(({ percent }) => percent);
};
