import { allRows, isDue } from "@couple-expenses/core";
import type { Unsubscribe } from "@couple-expenses/types";
import { setProfile } from "./device/settings";
import { catchUp, flagDuplicates, refreshToday } from "./ledger/upkeep";
import { selectLedger, selectProfile, selectToday } from "./selectors";
import type { Thunk } from "./state";
import { readStorage } from "./storage/reading";
import { inTurn } from "./storage/turns";
import { syncNow, syncWithin } from "./sync/rounds";

const POLL_MS = 2000;
const LONGEST_BACKOFF_MS = 8000;
const CLOCK_CHECK_MS = 1000;
const SYNC_BEFORE_CATCH_UP_MS = 3000;
const FLAG_PASS_DELAY_MS = 3000;

export const openStorage = (): Thunk => (dispatch) => {
    dispatch(refreshToday());
    return dispatch(inTurn(readStorage()));
};

/** Syncs first if anything is due, since the partner may have changed or stopped that template. */
export const createDueExpenses = (): Thunk => async (dispatch, getState) => {
    const today = dispatch(refreshToday());
    if (allRows(selectLedger(getState()).recurring).some((template) => isDue(template, today))) {
        await dispatch(syncWithin(SYNC_BEFORE_CATCH_UP_MS));
        await dispatch(catchUp());
    }
};

const flagOncePerDay = (): Thunk => async (dispatch, getState) => {
    const today = selectToday(getState());
    if (selectProfile(getState())?.lastFlagPass !== today) {
        await dispatch(flagDuplicates());
        await dispatch(setProfile({ lastFlagPass: today }));
    }
};

/** Keeps an open app current: polls, follows other tabs and midnight, and does the day's upkeep. */
export const keepRunning =
    (onFailure: (error: unknown) => void): Thunk<Unsubscribe> =>
    (dispatch, getState, { lifecycle, storage }) => {
        let stopped = false;
        let delay = POLL_MS;
        let upkeepDoneFor = "";
        let pollTimer: ReturnType<typeof setTimeout> | undefined;
        let flagTimer: ReturnType<typeof setTimeout> | undefined;

        const poll = async (): Promise<void> => {
            const failed = !(await dispatch(syncNow())) && getState().sync.connection === "offline";
            delay = failed ? Math.min(2 * delay, LONGEST_BACKOFF_MS) : POLL_MS;
            clearTimeout(pollTimer);
            if (!stopped && lifecycle.isForeground()) {
                pollTimer = setTimeout(() => void poll(), delay);
            }
        };

        /** Once for each day and ledger: a restored or downloaded ledger may have expenses due too. */
        const keepUp = (): void => {
            const ledgerId = selectProfile(getState())?.ledgerId;
            const occasion = `${dispatch(refreshToday())} ${ledgerId}`;
            if (ledgerId !== undefined && occasion !== upkeepDoneFor) {
                upkeepDoneFor = occasion;
                dispatch(createDueExpenses()).catch(onFailure);
                clearTimeout(flagTimer);
                flagTimer = setTimeout(() => void dispatch(flagOncePerDay()).catch(onFailure), FLAG_PASS_DELAY_MS);
            }
        };

        const resume = (): void => {
            upkeepDoneFor = "";
            keepUp();
            void poll();
        };

        const clock = setInterval(keepUp, CLOCK_CHECK_MS);
        const subscriptions = [
            storage.watch((keys) => void dispatch(inTurn(readStorage(keys)))),
            lifecycle.onResume(resume),
            lifecycle.onReconnect(() => void poll()),
        ];
        void dispatch(openStorage()).then(() => stopped || resume());
        return () => {
            stopped = true;
            clearInterval(clock);
            clearTimeout(pollTimer);
            clearTimeout(flagTimer);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        };
    };
