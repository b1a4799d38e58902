import {
    LIMITS,
    type Day,
    type PersonId,
    type Timestamp,
    type Transfer,
    type TypedRecord,
} from "@couple-expenses/types";
import { newestFirst, type Ledger } from "./ledger";
import { partnerOf } from "./money";
import { doubtsIn, witness, witnessedIn } from "./payments";
import { RuleBroken } from "./ruleBroken";
import { settlementPaidBy } from "./settlements";
import { allRows, findRow } from "./table";

export interface TransferDraft {
    id: string;
    fromId: PersonId;
    amountCents: number;
    date: Day;
    note: string;
}

/** An ordinary write. A settling transfer goes only with its settlement. */
export const planTransferWrite = (ledger: Ledger, transfer: Transfer): TypedRecord[] => {
    if (settlementPaidBy(ledger, transfer) !== null) {
        throw new RuleBroken("settlingTransferLocked");
    }
    return [{ type: "transfers", record: witnessedIn(ledger.transfers, transfer) }];
};

/** The transfer that saving the draft would store. */
export const transferFrom = (ledger: Ledger, draft: TransferDraft, now: Timestamp): Transfer => ({
    createdAt: now,
    settlementId: null,
    ...findRow(ledger.transfers, draft.id),
    ...draft,
    toId: partnerOf(draft.fromId),
    updatedAt: now,
    deleted: false,
});

export const planTransfer = (ledger: Ledger, draft: TransferDraft, now: Timestamp): TypedRecord[] =>
    planTransferWrite(ledger, transferFrom(ledger, draft, now));

/** Every transfer in an open question, and whether it counts for now. */
export const transfersInDoubt = (ledger: Ledger): { transfer: Transfer; counted: boolean }[] => {
    const { questions, notCounted } = doubtsIn(ledger.transfers);
    return [...new Set(questions.flatMap(({ transferIds }) => transferIds))]
        .flatMap((id) => findRow(ledger.transfers, id) ?? [])
        .sort(newestFirst)
        .map((transfer) => ({ transfer, counted: !transfer.deleted && !notCounted.has(transfer.id) }));
};

const answered = (transfer: Transfer, happened: boolean): Transfer => {
    // Brought back, a settling transfer is a plain one. Past the cap on amounts it keeps the mark that exempts it.
    const becomesPlain = happened && transfer.deleted && transfer.amountCents <= LIMITS.amountCents;
    return { ...transfer, deleted: !happened, settlementId: becomesPlain ? null : transfer.settlementId };
};

/**
 * Rewrites every transfer that was asked about, each having seen the others as they are after the answer. So an answer
 * that has only half arrived leaves the question open.
 */
export const planAnswer = (ledger: Ledger, happened: ReadonlyMap<string, boolean>): TypedRecord[] => {
    const asked = transfersInDoubt(ledger).map(({ transfer }) => transfer);
    if (asked.length !== happened.size || asked.some(({ id }) => !happened.has(id))) {
        throw new RuleBroken("figureChanged");
    }
    const after = allRows(ledger.transfers).map((transfer) =>
        happened.has(transfer.id) ? answered(transfer, happened.get(transfer.id) === true) : transfer
    );
    const rewritten = after.filter(({ id }) => happened.has(id));
    const undone = rewritten.flatMap((transfer) => (transfer.deleted && settlementPaidBy(ledger, transfer)) || []);
    return [
        ...rewritten.map((transfer): TypedRecord => ({
            type: "transfers",
            record: witness(transfer, after, new Set()),
        })),
        ...undone.map((settlement): TypedRecord => ({ type: "settlements", record: { ...settlement, deleted: true } })),
    ];
};
