import {
    allRecords,
    defaultCategories,
    EMPTY_LEDGER,
    planNames,
    type DefaultCategoryKey,
    type Names,
} from "@couple-expenses/core";
import type { PersonId, TypedRecord } from "@couple-expenses/types";
import { selectAccount, selectLedger, selectMeId } from "../selectors";
import type { Thunk } from "../state";
import { replaceLedger } from "../storage/replacing";
import { inTurn } from "../storage/turns";

export const restoreLedger = (records: readonly TypedRecord[], meId: PersonId): Thunk =>
    inTurn(replaceLedger(records, { meId, account: null }));

export const startLedger =
    (names: Names, meId: PersonId, categoryName: (key: DefaultCategoryKey) => string): Thunk =>
    (dispatch, _getState, context) => {
        const now = context.now().toISOString();
        return dispatch(
            restoreLedger([...planNames(EMPTY_LEDGER, names, now), ...defaultCategories(categoryName, now)], meId)
        );
    };

/** Goes on with what could be read. The damaged shards stay stored, and an account's records are all fetched again. */
export const setDamageAside = (): Thunk =>
    inTurn((dispatch, getState) => {
        const account = selectAccount(getState());
        const settings = { meId: selectMeId(getState()), account: account && { ...account, cursor: null } };
        return dispatch(replaceLedger(allRecords(selectLedger(getState())), settings, "pending"));
    });
