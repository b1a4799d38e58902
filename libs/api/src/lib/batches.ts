import { LIMITS, type TypedRecord } from "@couple-expenses/types";

/** Under the 1 MB that reverse proxies commonly allow. A single larger record still goes, alone. */
const BATCH_BYTES = 900_000;

export const inBatches = function* (changes: readonly TypedRecord[]): Generator<TypedRecord[]> {
    const encoder = new TextEncoder();
    let batch: TypedRecord[] = [];
    let bytes = 0;
    for (const change of changes) {
        const size = encoder.encode(JSON.stringify(change)).length;
        if (batch.length === LIMITS.recordsPerBatch || (batch.length > 0 && bytes + size > BATCH_BYTES)) {
            yield batch;
            [batch, bytes] = [[], 0];
        }
        batch.push(change);
        bytes += size;
    }
    if (batch.length > 0) {
        yield batch;
    }
};
