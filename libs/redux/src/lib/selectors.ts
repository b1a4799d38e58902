import { balanceOf, memoByRef, namesIn, sumOf, type Balance, type Ledger, type Names } from "@couple-expenses/core";
import type { Day, PersonId, RecordType } from "@couple-expenses/types";
import type { AppState } from "./state";
import type { LinkedAccount, Profile } from "./storage/profile";
import { shardNameOf, type Mark } from "./storage/shards";

export type SyncStatus = "local" | "expired" | "pending" | "refused" | "offline" | "checking" | "synced";

export const selectLedger = (state: AppState): Ledger => state.ledger.records;
export const selectBalance = (state: AppState): Balance => balanceOf(selectLedger(state));
export const selectNames = (state: AppState): Names => namesIn(selectLedger(state).persons);
export const selectIsDamaged = (state: AppState): boolean => state.ledger.damaged.length > 0;
export const selectToday = (state: AppState): Day => state.device.today;
export const selectProfile = (state: AppState): Profile | null => state.device.profile;
export const selectMeId = (state: AppState): PersonId => selectProfile(state)?.meId ?? "A";
export const selectAccount = (state: AppState): LinkedAccount | null => selectProfile(state)?.account ?? null;
export const selectIsSignedIn = (state: AppState): boolean => selectAccount(state)?.session === "active";

const tally = memoByRef((marks: ReadonlyMap<string, Mark>): Record<Mark, number> => {
    const pending = sumOf(marks.values(), (mark) => (mark === "pending" ? 1 : 0));
    return { pending, refused: marks.size - pending };
});

export const selectMarkCount = (state: AppState, mark: Mark): number =>
    sumOf(state.ledger.outbox.values(), (marks) => tally(marks)[mark]);

/** Marks are kept without an account too, but mean nothing to the user then. */
export const selectIsUnsynced = (state: AppState, type: RecordType, id: string): boolean =>
    (selectAccount(state)?.session ?? "ended") !== "ended" &&
    state.ledger.outbox.get(shardNameOf(type, id))?.has(id) === true;

export const selectSyncStatus = (state: AppState): SyncStatus => {
    if (!selectIsSignedIn(state)) {
        return selectAccount(state)?.session === "expired" ? "expired" : "local";
    }
    if (state.ledger.outbox.size > 0) {
        return selectMarkCount(state, "pending") > 0 ? "pending" : "refused";
    }
    return ({ unknown: "checking", offline: "offline", online: "synced" } as const)[state.sync.connection];
};
