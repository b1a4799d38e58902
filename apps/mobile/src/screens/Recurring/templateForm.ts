import { dayOfMonthOf, merchantNameOf, type Ledger } from "@couple-expenses/core";
import { shortDay, t } from "@couple-expenses/translations";
import { personIdSchema, type Day, type PersonId, type RecurringTemplate } from "@couple-expenses/types";
import * as z from "zod";
import { amountField, dayField, merchantField, optional, wholeNumberField } from "../../forms/schemas";
import { money } from "../../wording";

export const FREQUENCIES = ["monthly", "weekly", "yearly"] as const;

export const templateSchema = z
    .object({
        amountCents: amountField,
        payerId: personIdSchema,
        merchantName: merchantField,
        categoryId: z.string(),
        frequency: z.enum(FREQUENCIES),
        dayOfMonth: optional(wholeNumberField(1, 31, t("recurring.invalidDay"))),
        startDate: dayField,
        endDate: optional(dayField),
        active: z.boolean(),
    })
    .refine(({ startDate, endDate = startDate }) => endDate >= startDate, {
        path: ["endDate"],
        message: t("invalid.endBeforeStart"),
    })
    .transform((fields) => ({
        ...fields,
        dayOfMonth: fields.dayOfMonth ?? dayOfMonthOf(fields.startDate),
        endDate: fields.endDate ?? null,
    }));

export type TypedTemplate = z.input<typeof templateSchema>;

export const blankTemplate = (payerId: PersonId, today: Day): TypedTemplate => ({
    amountCents: "",
    payerId,
    merchantName: "",
    categoryId: "",
    frequency: "monthly",
    dayOfMonth: "",
    startDate: shortDay(today),
    endDate: "",
    active: true,
});

export const typedTemplate = (ledger: Ledger, template: RecurringTemplate): TypedTemplate => ({
    amountCents: money.editable(template.amountCents),
    payerId: template.payerId,
    merchantName: merchantNameOf(ledger, template.merchantId),
    categoryId: template.categoryId,
    frequency: template.frequency,
    dayOfMonth: String(template.dayOfMonth),
    startDate: shortDay(template.startDate),
    endDate: template.endDate === null ? "" : shortDay(template.endDate),
    active: template.active,
});
