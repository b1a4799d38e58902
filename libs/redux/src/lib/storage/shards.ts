import { shardOf } from "@couple-expenses/core";
import { RECORD_TYPES, type LedgerRecord, type RecordType } from "@couple-expenses/types";
import { parseStored, StorageFailure } from "./profile";

/** Pending: the server may not have this version. Refused: it would not take it. */
export type Mark = "pending" | "refused";

/** One stored value. A record and its mark share it, so nothing needs two keys to be written together. */
export interface StoredShard {
    records: Map<string, LedgerRecord>;
    marks: Map<string, Mark>;
}

const shardPart = (type: RecordType, id: string): string | number => {
    switch (type) {
        case "persons":
        case "categories":
        case "recurring":
            return 0;
        case "settlements":
            // One can come close to the 2 MB that Android allows a value.
            return id;
        default:
            return shardOf(id);
    }
};

/** A record stays in this shard for life. */
export const shardNameOf = (type: RecordType, id: string): string => `${type}/${shardPart(type, id)}`;

export const typeOfShard = (name: string): RecordType | undefined =>
    RECORD_TYPES.find((type) => name.startsWith(`${type}/`));

export const keyPrefixOf = (ledgerId: string): string => `ledger/${ledgerId}/`;

export const shardNamesAmong = (keys: readonly string[], ledgerId: string): string[] => {
    const prefix = keyPrefixOf(ledgerId);
    return keys.flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
};

export const emptyShard = (): StoredShard => ({ records: new Map(), marks: new Map() });

export const parseShard = (text: string | undefined): StoredShard => {
    const shard = emptyShard();
    if (text === undefined) {
        return shard;
    }
    const { records, marks } = parseStored(text);
    if (!Array.isArray(records) || typeof marks !== "object" || marks === null) {
        throw new StorageFailure("damaged");
    }
    for (const record of records as (LedgerRecord | null)[]) {
        if (typeof record?.id !== "string" || typeof record.updatedAt !== "string") {
            throw new StorageFailure("damaged");
        }
        shard.records.set(record.id, record);
    }
    return { ...shard, marks: new Map(Object.entries(marks as Record<string, Mark>)) };
};

export const serializeShard = ({ records, marks }: StoredShard): string =>
    JSON.stringify({ records: [...records.values()], marks: Object.fromEntries(marks) });
