import { EMPTY_LEDGER, withRecords, type Ledger } from "@couple-expenses/core";
import type { TypedRecord } from "@couple-expenses/types";
import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Mark } from "../storage/shards";

/** The marks of each shard, by the shard's name. */
export type Outbox = ReadonlyMap<string, ReadonlyMap<string, Mark>>;

export interface LedgerState {
    records: Ledger;
    outbox: Outbox;
    /** Shards that could not be read. They are left as they are. */
    damaged: readonly string[];
}

export interface ShardUpdate {
    changes: readonly TypedRecord[];
    outbox: Outbox;
    damaged: readonly string[];
}

export const ledgerOpened = createAction<ShardUpdate>("ledger/opened");
export const shardsChanged = createAction<ShardUpdate>("ledger/shardsChanged");

const EMPTY: LedgerState = { records: EMPTY_LEDGER, outbox: new Map(), damaged: [] };

const withMarks = (outbox: Outbox, changed: Outbox): Outbox => {
    const merged = new Map(outbox);
    changed.forEach((marks, name) => (marks.size > 0 ? merged.set(name, marks) : merged.delete(name)));
    return merged;
};

const updated = (state: LedgerState, { changes, outbox, damaged }: ShardUpdate): LedgerState => ({
    records: withRecords(state.records, changes),
    outbox: withMarks(state.outbox, outbox),
    damaged: damaged.length === 0 ? state.damaged : [...new Set([...state.damaged, ...damaged])],
});

/** Not a slice: the ledger is immutable already, and Immer would walk all of it to freeze it. */
export const ledgerReducer = (state: LedgerState = EMPTY, action: UnknownAction): LedgerState => {
    if (ledgerOpened.match(action)) {
        return updated(EMPTY, action.payload);
    }
    return shardsChanged.match(action) ? updated(state, action.payload) : state;
};
