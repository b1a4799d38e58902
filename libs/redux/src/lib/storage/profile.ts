import type { Day, PersonId } from "@couple-expenses/types";

const STORAGE_VERSION = 1;
export const PROFILE_KEY = "profile";

export interface LinkedAccount {
    id: string;
    email: string;
    server: string;
    /** Everything that the server had up to here is stored. */
    cursor: number | null;
    /** The link outlives the session, so that signing in again resumes. */
    session: "active" | "expired" | "ended";
}

/** What belongs to this phone alone. It is never synced or exported. */
export interface Profile {
    version: typeof STORAGE_VERSION;
    /** Names the ledger's keys. A replacement is written under a new id, and takes over when this one value changes. */
    ledgerId: string;
    meId: PersonId;
    locationEnabled: boolean;
    notificationsEnabled: boolean;
    pushToken: string | null;
    lastCategoryId: string | null;
    lastFlagPass: Day | null;
    account: LinkedAccount | null;
}

export class StorageFailure extends Error {
    constructor(
        readonly reason: "newer" | "damaged" | "failed" | "outdated",
        options?: ErrorOptions
    ) {
        super(`Storage: ${reason}`, options);
    }
}

export const asStorageFailure = (cause: unknown): StorageFailure =>
    cause instanceof StorageFailure ? cause : new StorageFailure("failed", { cause });

export const parseStored = (text: string): Record<string, unknown> => {
    try {
        return Object(JSON.parse(text));
    } catch (cause) {
        throw new StorageFailure("damaged", { cause });
    }
};

/** Null before onboarding. */
export const parseProfile = (text: string | undefined): Profile | null => {
    if (text === undefined) {
        return null;
    }
    const stored = parseStored(text);
    if (typeof stored.version === "number" && stored.version > STORAGE_VERSION) {
        throw new StorageFailure("newer");
    }
    if (stored.version !== STORAGE_VERSION || typeof stored.ledgerId !== "string") {
        throw new StorageFailure("damaged");
    }
    return stored as unknown as Profile;
};

export const FRESH_PROFILE: Omit<Profile, "ledgerId" | "meId"> = {
    version: STORAGE_VERSION,
    locationEnabled: false,
    notificationsEnabled: false,
    pushToken: null,
    lastCategoryId: null,
    lastFlagPass: null,
    account: null,
};

export const withAccount =
    (fields: Partial<LinkedAccount>) =>
    (stored: Profile): Profile => ({ ...stored, account: stored.account && { ...stored.account, ...fields } });
