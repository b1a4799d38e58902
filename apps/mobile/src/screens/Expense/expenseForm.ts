import type { ExpenseDraft } from "@couple-expenses/core";
import { shortDay } from "@couple-expenses/translations";
import { personIdSchema, type Day, type PersonId } from "@couple-expenses/types";
import * as z from "zod";
import { amountField, dayField, merchantField, noteField, percentField } from "../../forms/schemas";
import { money } from "../../wording";

export const expenseSchema = z
    .object({
        amountCents: amountField,
        payerId: personIdSchema,
        merchantName: merchantField,
        /** Empty until the user chooses, so that the merchant can suggest one. */
        categoryId: z.string(),
        split: z.enum(["category", "A", "B", "custom"]),
        customShareA: z.string(),
        date: dayField,
        note: noteField,
    })
    .transform(({ split, customShareA, ...fields }, context) => {
        const custom = percentField.safeParse(customShareA);
        if (split === "custom" && custom.error) {
            context.addIssue({ code: "custom", path: ["customShareA"], message: custom.error.issues[0]?.message });
        }
        return { ...fields, ownShareA: { category: null, A: 100, B: 0, custom: custom.data ?? null }[split] };
    });

export type TypedExpense = z.input<typeof expenseSchema>;
export type ExpenseValues = z.output<typeof expenseSchema>;

export const blankExpense = (payerId: PersonId, today: Day): TypedExpense => ({
    amountCents: "",
    payerId,
    merchantName: "",
    categoryId: "",
    split: "category",
    customShareA: "50",
    date: shortDay(today),
    note: "",
});

const splitChoiceFor = (ownShareA: number | null): TypedExpense["split"] => {
    if (ownShareA === null) {
        return "category";
    }
    return ownShareA === 100 ? "A" : ownShareA === 0 ? "B" : "custom";
};

export const typedExpense = (draft: ExpenseDraft): TypedExpense => ({
    amountCents: money.editable(draft.amountCents),
    payerId: draft.payerId,
    merchantName: draft.merchantName,
    categoryId: draft.categoryId,
    split: splitChoiceFor(draft.ownShareA),
    customShareA: String(draft.ownShareA ?? 50),
    date: shortDay(draft.date),
    note: draft.note,
});
