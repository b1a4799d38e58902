import type { Thunk } from "../state";

/** Runs storage work one piece at a time, so that each sees the state that the one before left. Never nest it. */
export const inTurn =
    <Result>(work: Thunk<Promise<Result>>): Thunk<Promise<Result>> =>
    (dispatch, _getState, { turns }) => {
        const result = turns.storage.then(() => dispatch(work));
        turns.storage = result.catch(() => {});
        return result;
    };
