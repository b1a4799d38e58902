import { instanceIdFor, planRequestedInstance, supersedes, typed } from "@couple-expenses/core";
import {
    refusal,
    type Category,
    type Day,
    type Expense,
    type RecordByType,
    type RecordType,
    type TypedRecord,
    type WriteResult,
} from "@couple-expenses/types";
import { updateUsage, withAccountLocked, type AccountRow } from "../database/accounts";
import {
    findRecordRows,
    listChanges,
    listChangeSizes,
    placeOf,
    upsertRecordRows,
    type RecordRow,
} from "../database/records";
import type { Database } from "../database/tables";

const MEGABYTE = 1024 * 1024;
const PAGE_RECORDS = 2000;
const PAGE_BYTES = 2 * MEGABYTE;

/** About a million entries. */
const QUOTA_BYTES = 500 * MEGABYTE;

/** Needs the account locked. Earlier refusals among `changes` pass through in place. */
const storeChanges = async (
    transaction: Database,
    locked: AccountRow,
    changes: readonly WriteResult[]
): Promise<WriteResult[]> => {
    const account = { ...locked };
    const places = changes.flatMap((change) => ("error" in change ? [] : [placeOf(change.type, change.record.id)]));
    const found = places.length === 0 ? [] : await findRecordRows(transaction, account.id, places);
    const rows = new Map(found.map((row) => [row.place, row]));
    const written = new Map<string, RecordRow>();

    const decide = (change: TypedRecord): WriteResult => {
        const { type, record } = change;
        const place = placeOf(type, record.id);
        const stored = written.get(place) ?? rows.get(place);
        if (stored !== undefined && !supersedes(record, { updatedAt: stored.updated_at })) {
            return typed(type, JSON.parse(stored.body));
        }
        const body = JSON.stringify(record);
        const bytes = Buffer.byteLength(body);
        const growth = bytes - (stored?.bytes ?? 0);
        if (growth > 0 && account.stored_bytes + growth > QUOTA_BYTES) {
            const { code, message } = refusal("quota_exceeded");
            return { error: { code, message } };
        }
        account.stored_bytes += growth;
        account.last_change = Math.max(Date.now(), account.last_change + 1);
        written.set(place, {
            account_id: account.id,
            place,
            type,
            updated_at: record.updatedAt,
            changed_at: account.last_change,
            bytes,
            body,
        });
        return change;
    };

    const results = changes.map((change) => ("error" in change ? change : decide(change)));
    if (written.size > 0) {
        await upsertRecordRows(transaction, [...written.values()]);
        await updateUsage(transaction, account);
    }
    return results;
};

const winnerIn = (result: WriteResult | undefined): TypedRecord => {
    if (result === undefined || "error" in result) {
        throw refusal("quota_exceeded");
    }
    return result;
};

export const writeRecords = (
    database: Database,
    accountId: string,
    changes: readonly WriteResult[]
): Promise<WriteResult[]> =>
    withAccountLocked(database, accountId, (transaction, account) => storeChanges(transaction, account, changes));

export const writeRecord = async (database: Database, accountId: string, change: TypedRecord): Promise<TypedRecord> =>
    winnerIn((await writeRecords(database, accountId, [change]))[0]);

/** A page of changes as JSON text. Stored bodies go into it as they are, without being parsed. */
export const readPage = async (database: Database, accountId: string, since: number): Promise<string> => {
    const sizes = await listChangeSizes(database, accountId, since, PAGE_RECORDS + 1);
    let cursor = since;
    let bytes = 0;
    for (const size of sizes.slice(0, PAGE_RECORDS)) {
        if (bytes < PAGE_BYTES) {
            bytes += size.bytes;
            cursor = size.changed_at;
        }
    }
    const rows = cursor === since ? [] : await listChanges(database, accountId, since, cursor);
    const records = rows.map(({ type, body }) => `{"type":"${type}","record":${body}}`);
    const more = sizes.some(({ changed_at }) => changed_at > cursor);
    return `{"records":[${records.join(",")}],"cursor":${cursor},"more":${more}}`;
};

/** The instance for that date, made now if it does not exist. */
export const ensureInstance = (
    database: Database,
    accountId: string,
    templateId: string,
    dueDate: Day
): Promise<Expense> =>
    withAccountLocked(database, accountId, async (transaction, account) => {
        const find = async <T extends RecordType>(type: T, id: string): Promise<RecordByType[T] | undefined> => {
            const [row] = await findRecordRows(transaction, accountId, [placeOf(type, id)]);
            return row && JSON.parse(row.body);
        };
        const existing = await find("expenses", instanceIdFor(templateId, dueDate));
        if (existing !== undefined) {
            return existing;
        }
        const template = await find("recurring", templateId);
        const mergeChain: Category[] = [];
        let nextId = template?.categoryId;
        while (nextId !== undefined && mergeChain.every(({ id }) => id !== nextId)) {
            const category: Category | undefined = await find("categories", nextId);
            if (category !== undefined) {
                mergeChain.push(category);
            }
            nextId = category?.mergedInto ?? undefined;
        }
        const [instance] = await storeChanges(
            transaction,
            account,
            planRequestedInstance(template, mergeChain, dueDate)
        );
        return winnerIn(instance).record as Expense;
    });
