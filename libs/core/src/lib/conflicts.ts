import type { LedgerRecord, RecordType, Timestamp } from "@couple-expenses/types";

/** The `updatedAt` of what the app creates by itself, so that it never beats a person's edit. */
export const EPOCH: Timestamp = "1970-01-01T00:00:00.000Z";

/** The later write wins. On a tie the stored one stays. */
export const supersedes = (
    incoming: Pick<LedgerRecord, "updatedAt">,
    stored: Pick<LedgerRecord, "updatedAt"> | undefined
): boolean => stored === undefined || incoming.updatedAt > stored.updatedAt;

export const justAfter = (timestamp: Timestamp, ms = 1): Timestamp =>
    new Date(Date.parse(timestamp) + ms).toISOString();

/**
 * The `updatedAt` of a person's edit: later than the version it replaces, even on a slow clock. A template gains 1 ms
 * each time it falls due, so an edit to one leaps further, or the partner's catch-up could undo it.
 */
export const editTimestamp = (type: RecordType, now: Timestamp, previous: LedgerRecord | undefined): Timestamp => {
    const earliest = previous === undefined ? now : justAfter(previous.updatedAt, type === "recurring" ? 1000 : 1);
    return now > earliest ? now : earliest;
};
