import {
    findEntry,
    findRow,
    planAnswer,
    planCategory,
    planCategoryRemoval,
    planDeleted,
    planExpense,
    planNames,
    planSettling,
    planTemplate,
    planTransfer,
    planUnsettling,
    type Author,
    type CategoryDraft,
    type ExpenseDraft,
    type Ledger,
    type Names,
    type SettlingRequest,
    type TemplateDraft,
    type TransferDraft,
} from "@couple-expenses/core";
import { recordSchemas, type Day, type DuplicateFlag, type TypedRecord } from "@couple-expenses/types";
import { selectIsDamaged, selectIsSignedIn, selectLedger, selectMeId } from "../selectors";
import type { Thunk } from "../state";
import { StorageFailure } from "../storage/profile";
import { inTurn } from "../storage/turns";
import { commit, type Write } from "../storage/writing";
import { syncNow } from "../sync/rounds";
import { catchUp, refreshToday } from "./upkeep";

type Plan = (ledger: Ledger, moment: Author & { today: Day }) => TypedRecord[];

/** A person's change: planned against the ledger as it is when its turn comes, stored, then sent at once. */
const edit =
    (plan: Plan, profile?: Write["profile"]): Thunk =>
    async (dispatch, getState, { now }) => {
        await dispatch(
            inTurn(() => {
                const moment = {
                    meId: selectMeId(getState()),
                    now: now().toISOString(),
                    today: dispatch(refreshToday()),
                };
                const changes = plan(selectLedger(getState()), moment);
                // What the server or a restore would refuse is never stored.
                for (const { type, record } of changes) {
                    recordSchemas[type].parse(record);
                }
                return dispatch(commit({ operation: "edit", changes, profile }));
            })
        );
        void dispatch(syncNow());
    };

export const saveExpense =
    (draft: ExpenseDraft): Thunk =>
    async (dispatch, getState, { push }) => {
        const isNew = findEntry(selectLedger(getState()), draft.id) === undefined;
        await dispatch(
            edit(
                (ledger, author) => planExpense(ledger, draft, author),
                isNew ? (stored) => ({ ...stored, lastCategoryId: draft.categoryId }) : undefined
            )
        );
        if (isNew && selectIsSignedIn(getState())) {
            push.notifyPartner(draft.id).catch(() => {});
        }
    };

export const saveTransfer = (draft: TransferDraft): Thunk =>
    edit((ledger, { now }) => planTransfer(ledger, draft, now));

/** Deletes an entry, or undoes that. */
export const setEntryDeleted = (id: string, deleted: boolean): Thunk =>
    edit((ledger) => {
        const entry = findEntry(ledger, id);
        return entry === undefined || entry.deleted === deleted ? [] : planDeleted(ledger, entry, deleted);
    });

export const saveNames = (names: Names): Thunk => edit((ledger, { now }) => planNames(ledger, names, now));

export const saveCategory = (draft: CategoryDraft): Thunk =>
    edit((ledger, { now }) => planCategory(ledger, draft, now));

export const removeCategory = (id: string, mergeInto: string | null): Thunk =>
    edit((ledger) => planCategoryRemoval(ledger, id, mergeInto));

export const settle =
    (request: SettlingRequest): Thunk =>
    async (dispatch, getState) => {
        if (selectIsDamaged(getState())) {
            throw new StorageFailure("damaged");
        }
        await dispatch(edit((ledger, { now, today }) => planSettling(ledger, request, now, today)));
    };

export const undoSettlement = (id: string): Thunk => edit((ledger) => planUnsettling(ledger, id));

export const answerPaymentQuestion = (happened: ReadonlyMap<string, boolean>): Thunk =>
    edit((ledger) => planAnswer(ledger, happened));

export const saveTemplate =
    (draft: TemplateDraft): Thunk =>
    async (dispatch) => {
        await dispatch(edit((ledger, { now, today }) => planTemplate(ledger, draft, now, today)));
        await dispatch(catchUp());
    };

export const deleteTemplate = (id: string): Thunk =>
    edit((ledger) => {
        const template = findRow(ledger.recurring, id);
        return template === undefined ? [] : [{ type: "recurring", record: { ...template, deleted: true } }];
    });

export const dismissFlag = (flag: DuplicateFlag): Thunk =>
    edit(() => [{ type: "duplicateFlags", record: { ...flag, dismissed: true } }]);
