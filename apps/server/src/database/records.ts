import { shardOf } from "@couple-expenses/core";
import type { RecordType } from "@couple-expenses/types";
import type { Database, Tables } from "./tables";

export type RecordRow = Tables["records"];

/**
 * A record's key. It starts with the shard because phones upload shard by shard: a batch then writes a few pages of the
 * index, where random ids would write one each.
 */
export const placeOf = (type: RecordType, id: string): string => `${shardOf(id)}/${type}/${id}`;

export const findRecordRows = (
    database: Database,
    accountId: string,
    places: readonly string[]
): Promise<RecordRow[]> =>
    database
        .selectFrom("records")
        .selectAll()
        .where("account_id", "=", accountId)
        .where("place", "in", places)
        .execute();

export const upsertRecordRows = async (database: Database, rows: readonly RecordRow[]): Promise<void> => {
    await database
        .insertInto("records")
        .values(rows)
        .onConflict((conflict) =>
            conflict.columns(["account_id", "place"]).doUpdateSet(({ ref }) => ({
                updated_at: ref("excluded.updated_at"),
                changed_at: ref("excluded.changed_at"),
                bytes: ref("excluded.bytes"),
                body: ref("excluded.body"),
            }))
        )
        .execute();
};

/** Sizes only, so that a page can be cut before its bodies are read. */
export const listChangeSizes = (
    database: Database,
    accountId: string,
    since: number,
    limit: number
): Promise<Pick<RecordRow, "changed_at" | "bytes">[]> =>
    database
        .selectFrom("records")
        .select(["changed_at", "bytes"])
        .where("account_id", "=", accountId)
        .where("changed_at", ">", since)
        .orderBy("changed_at")
        .limit(limit)
        .execute();

export const listChanges = (
    database: Database,
    accountId: string,
    since: number,
    until: number
): Promise<{ type: RecordType; body: string }[]> =>
    database
        .selectFrom("records")
        .select(["type", "body"])
        .where("account_id", "=", accountId)
        .where("changed_at", ">", since)
        .where("changed_at", "<=", until)
        .orderBy("changed_at")
        .execute();
