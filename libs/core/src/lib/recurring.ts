import type { Day, Expense, RecurringTemplate, Timestamp, TypedRecord } from "@couple-expenses/types";
import { categoryFor } from "./categories";
import { compareText } from "./collections";
import { EPOCH } from "./conflicts";
import { addDays, earlierDay, FIRST_DAY, laterDay } from "./days";
import type { Ledger, MonthPage } from "./ledger";
import { memoByRef } from "./memo";
import { merchantNamed, merchantNameOf } from "./merchants";
import { isExpense } from "./money";
import {
    advancePast,
    buildInstance,
    cycleAround,
    dueDateOf,
    dueOnOrAfter,
    endsBefore,
    isDueDate,
    type Schedule,
} from "./schedule";
import { allRows, findRow, type Table } from "./table";

const MOST_PER_CATCH_UP = 24;

export interface TemplateDraft extends Schedule, Pick<RecurringTemplate, "id" | "amountCents" | "payerId" | "active"> {
    categoryId: string;
    merchantName: string;
}

export const pageInstances = memoByRef(({ entries }: MonthPage): readonly Expense[] =>
    entries.filter((entry): entry is Expense => isExpense(entry) && entry.recurringId !== null)
);

export const listedTemplates = (ledger: Ledger): RecurringTemplate[] =>
    allRows(ledger.recurring)
        .filter(({ deleted }) => !deleted)
        .sort((first, second) => compareText(first.nextDue, second.nextDue) || compareText(first.id, second.id));

export const isDue = (template: RecurringTemplate, today: Day): boolean =>
    template.active && !template.deleted && template.nextDue <= today && !endsBefore(template, template.nextDue);

/** One catch-up. Instances come before their template, so a crash in between skips no date. */
export const planCatchUp = (ledger: Ledger, today: Day): TypedRecord[] => {
    const instances: TypedRecord[] = [];
    const templates: TypedRecord[] = [];
    for (let template of allRows(ledger.recurring)) {
        const category = categoryFor(ledger, template.categoryId);
        if (category === undefined || !isDue(template, today)) {
            continue;
        }
        for (let count = 0; count < MOST_PER_CATCH_UP && isDue(template, today); count++) {
            const record = buildInstance(template, category, template.nextDue);
            if (findRow(ledger.expenses, record.id) === undefined) {
                instances.push({ type: "expenses", record });
            }
            template = advancePast(template, template.nextDue);
        }
        templates.push({ type: "recurring", record: template });
    }
    return [...instances, ...templates];
};

/** Deleted instances count: their period has had its turn. */
const lastDueDates = memoByRef((expenses: Table<Expense>): ReadonlyMap<string, Day> => {
    const latest = new Map<string, Day>();
    for (const expense of allRows(expenses)) {
        if (expense.recurringId !== null) {
            latest.set(expense.recurringId, laterDay(dueDateOf(expense), latest.get(expense.recurringId) ?? FIRST_DAY));
        }
    }
    return latest;
});

/** After an edit no period gets a second instance, none is skipped, and a pause is not filled in. */
export const nextDueFor = (ledger: Ledger, draft: Schedule & Pick<TemplateDraft, "id" | "active">, today: Day): Day => {
    const stored = findRow(ledger.recurring, draft.id);
    if (stored === undefined) {
        return dueOnOrAfter(draft, draft.startDate);
    }
    const lastDue = lastDueDates(ledger.expenses).get(draft.id);
    const unserved = lastDue === undefined ? FIRST_DAY : addDays(cycleAround(draft.frequency, lastDue).to, 1);
    if (!stored.active) {
        return dueOnOrAfter(draft, laterDay(unserved, today));
    }
    if (lastDue === undefined && draft.startDate !== stored.startDate) {
        return dueOnOrAfter(draft, draft.startDate);
    }
    const keepsPeriods = draft.frequency === stored.frequency && draft.startDate === stored.startDate;
    if (keepsPeriods && draft.dayOfMonth === stored.dayOfMonth) {
        return stored.nextDue;
    }
    const { from } = cycleAround(draft.frequency, keepsPeriods ? stored.nextDue : earlierDay(stored.nextDue, today));
    return dueOnOrAfter(draft, laterDay(unserved, from));
};

export const planTemplate = (ledger: Ledger, draft: TemplateDraft, now: Timestamp, today: Day): TypedRecord[] => {
    const { merchantName, ...fields } = draft;
    const stored = findRow(ledger.recurring, draft.id);
    const keepsMerchant = stored !== undefined && merchantName === merchantNameOf(ledger, stored.merchantId);
    const merchant = keepsMerchant ? null : merchantNamed(ledger, merchantName, now);
    const record: RecurringTemplate = {
        ...stored,
        ...fields,
        merchantId: keepsMerchant ? stored.merchantId : (merchant?.id ?? null),
        nextDue: nextDueFor(ledger, draft, today),
        updatedAt: now,
        deleted: false,
    };
    const change: TypedRecord = { type: "recurring", record };
    return merchant === null ? [change] : [{ type: "merchants", record: merchant }, change];
};

/** Whether the server would build this very expense from the template, so that it can go by the recurring route. */
export const isUntouchedInstance = (ledger: Ledger, expense: Expense): boolean => {
    const template = expense.recurringId === null ? undefined : findRow(ledger.recurring, expense.recurringId);
    const category = template && categoryFor(ledger, template.categoryId);
    if (expense.updatedAt !== EPOCH || !template || !category || !isDueDate(template, expense.date)) {
        return false;
    }
    const built = buildInstance(template, category, expense.date);
    return (Object.keys(built) as (keyof Expense)[]).every((key) => built[key] === expense[key]);
};
