import type { Thunk } from "../state";
import type { LinkedAccount, Profile } from "../storage/profile";
import { inTurn } from "../storage/turns";
import { commit } from "../storage/writing";

export const editProfile =
    (edit: (stored: Profile) => Profile): Thunk =>
    async (dispatch) => {
        await dispatch(inTurn(commit({ operation: "edit", changes: [], profile: edit })));
    };

export const setProfile = (fields: Partial<Profile>): Thunk => editProfile((stored) => ({ ...stored, ...fields }));

export const withAccount =
    (fields: Partial<LinkedAccount>) =>
    (stored: Profile): Profile => ({ ...stored, account: stored.account && { ...stored.account, ...fields } });

/** Resolves to whether it is on now: it stays off if the permission is denied. */
export const switchLocation =
    (on: boolean): Thunk<Promise<boolean>> =>
    async (dispatch, _getState, { locator }) => {
        const locationEnabled = on && (await locator.requestPermission());
        await dispatch(setProfile({ locationEnabled }));
        return locationEnabled;
    };

/** Resolves to whether they are on now: they stay off if the permission is denied. */
export const switchNotifications =
    (on: boolean): Thunk<Promise<boolean>> =>
    async (dispatch, _getState, { push }) => {
        const pushToken = on ? await push.register() : null;
        await dispatch(setProfile({ pushToken, notificationsEnabled: pushToken !== null }));
        return pushToken !== null;
    };
