import type { Timestamp } from "@couple-expenses/types";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SyncState {
    /** How the last round ended. "unknown" until one has, and while a long download is under way. */
    connection: "unknown" | "online" | "offline";
    /** When the last round got through. */
    syncedAt: Timestamp | null;
    /** Records received so far in a download of several pages. */
    downloaded: number | null;
    /** The server's reason for refusing a write, until it has been shown. */
    refusal: string | null;
}

const initialState: SyncState = { connection: "unknown", syncedAt: null, downloaded: null, refusal: null };

export const syncSlice = createSlice({
    name: "sync",
    initialState,
    reducers: {
        roundSucceeded: (state, { payload }: PayloadAction<Timestamp>) => {
            state.connection = "online";
            state.syncedAt = payload;
            state.downloaded = null;
        },
        connectionChanged: (state, { payload }: PayloadAction<"unknown" | "offline">) => {
            state.connection = payload;
            state.downloaded = null;
        },
        downloadProgressed: (state, { payload }: PayloadAction<number>) => {
            state.connection = "unknown";
            state.downloaded = payload;
        },
        refusalChanged: (state, { payload }: PayloadAction<string | null>) => {
            state.refusal = payload;
        },
    },
});

export const { roundSucceeded, connectionChanged, downloadProgressed, refusalChanged } = syncSlice.actions;
