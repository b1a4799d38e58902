import { inBatches } from "@couple-expenses/api";
import { findRecord, isUntouchedInstance, typed } from "@couple-expenses/core";
import {
    ApiFailure,
    RECORD_TYPES,
    type Expense,
    type RecordType,
    type TypedRecord,
    type WriteResult,
} from "@couple-expenses/types";
import { selectLedger } from "../selectors";
import type { AppState, Thunk } from "../state";
import { typeOfShard } from "../storage/shards";
import { commitAnswer, type Link } from "./link";
import { refusalChanged } from "./syncSlice";

/** Shard by shard, so that storing a batch's answer rewrites few of them. */
const queued = (state: AppState, type: RecordType): TypedRecord[] =>
    [...state.ledger.outbox]
        .filter(([name]) => typeOfShard(name) === type)
        .flatMap(([, marks]) => Array.from(marks))
        .flatMap(([id, mark]) => {
            const record = mark === "pending" ? findRecord(selectLedger(state), type, id) : undefined;
            return record === undefined ? [] : [typed(type, record)];
        });

/** Throws whatever should leave the queue as it is. */
const finalRefusal = (error: unknown): ApiFailure => {
    if (error instanceof ApiFailure && !error.isTransient && error.status !== 401) {
        return error;
    }
    throw error;
};

const send = async (link: Link, batch: readonly TypedRecord[]): Promise<WriteResult[]> => {
    const only = batch.length === 1 ? batch[0] : undefined;
    try {
        return only ? [await link.backend.put(link.token, only)] : await link.backend.push(link.token, batch);
    } catch (thrown) {
        const error = finalRefusal(thrown);
        if (only === undefined && (error.status === 400 || error.status === 413)) {
            // One record may be to blame; it must not take the others with it.
            const half = Math.ceil(batch.length / 2);
            return [...(await send(link, batch.slice(0, half))), ...(await send(link, batch.slice(half)))];
        }
        return batch.map(() => ({ error }));
    }
};

const sendBatch =
    (link: Link, batch: readonly TypedRecord[]): Thunk =>
    async (dispatch) => {
        const results = await send(link, batch);
        const winners = results.filter((result) => "record" in result);
        await dispatch(commitAnswer(link, { operation: "receive", changes: winners }));
        const reason = results.find((result) => "error" in result)?.error.message;
        if (reason !== undefined) {
            const refused = batch.filter((_, index) => "error" in (results[index] ?? {}));
            await dispatch(commitAnswer(link, { operation: "refuse", changes: refused }));
            dispatch(refusalChanged(reason));
        }
    };

/** Resolves to false if the route refuses, so that the instance goes as an ordinary record. */
const sendInstance =
    (link: Link, { recurringId, date }: Expense): Thunk<Promise<boolean>> =>
    async (dispatch) => {
        const answer = await link.backend.createInstance(link.token, recurringId ?? "", date).catch(finalRefusal);
        if (answer instanceof ApiFailure) {
            return false;
        }
        await dispatch(commitAnswer(link, { operation: "receive", changes: [{ type: "expenses", record: answer }] }));
        return true;
    };

export const pushQueue =
    (link: Link): Thunk =>
    async (dispatch, getState) => {
        for (const type of RECORD_TYPES) {
            const ordinary: TypedRecord[] = [];
            for (const change of queued(getState(), type)) {
                const isInstance =
                    change.type === "expenses" && isUntouchedInstance(selectLedger(getState()), change.record);
                if (!isInstance || !(await dispatch(sendInstance(link, change.record)))) {
                    ordinary.push(change);
                }
            }
            for (const batch of inBatches(ordinary)) {
                await dispatch(sendBatch(link, batch));
            }
        }
    };
