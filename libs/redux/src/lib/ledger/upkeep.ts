import { localDay, planCatchUp, planFlags, type Ledger } from "@couple-expenses/core";
import type { Day, TypedRecord } from "@couple-expenses/types";
import { dayBegan } from "../device/deviceSlice";
import { selectLedger, selectToday } from "../selectors";
import type { Thunk } from "../state";
import { inTurn } from "../storage/turns";
import { commit } from "../storage/writing";
import { syncNow } from "../sync/rounds";

export const refreshToday =
    (): Thunk<Day> =>
    (dispatch, getState, { now }) => {
        const today = localDay(now());
        if (today !== selectToday(getState())) {
            dispatch(dayBegan(today));
        }
        return today;
    };

/** A change that the app makes by itself. Resolves to whether there was any. */
const generate = (plan: (ledger: Ledger, today: Day) => TypedRecord[]): Thunk<Promise<boolean>> =>
    inTurn(async (dispatch, getState) => {
        const changes = plan(selectLedger(getState()), dispatch(refreshToday()));
        if (changes.length > 0) {
            await dispatch(commit({ operation: "generate", changes }));
            void dispatch(syncNow());
        }
        return changes.length > 0;
    });

export const catchUp = (): Thunk<Promise<boolean>> => generate(planCatchUp);

export const catchUpFully = (): Thunk => async (dispatch) => {
    while (await dispatch(catchUp())) {
        // Each catch-up makes a limited number of instances.
    }
};

export const flagDuplicates = (): Thunk<Promise<boolean>> => generate(planFlags);
