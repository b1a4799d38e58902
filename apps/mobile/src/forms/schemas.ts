import { readAmount, readDay, tidyName } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import { LIMITS, type Day } from "@couple-expenses/types";
import * as z from "zod";
import { money } from "../wording";

/** A field's text, as the value that it stands for. `read` gives the value, or the message to show. */
export const typedAs = <Value>(read: (text: string) => { value: Value } | string): z.ZodType<Value, string> =>
    z.string().transform((text, context) => {
        const result = read(text);
        if (typeof result !== "string") {
            return result.value;
        }
        context.addIssue(result);
        return z.NEVER;
    });

export const optional = <Value>(field: z.ZodType<Value, string>): z.ZodType<Value | undefined, string> =>
    typedAs((text) => {
        const { data, error } = text.trim() === "" ? { data: undefined, error: undefined } : field.safeParse(text);
        return error === undefined ? { value: data } : (error.issues[0]?.message ?? "");
    });

const centsField = (leastCents: number): z.ZodType<number, string> =>
    typedAs((text) => {
        const reading = readAmount(text, money.groupingMark, leastCents);
        if ("cents" in reading) {
            return { value: reading.cents };
        }
        return t(reading.problem === "unclearMark" ? "invalid.unclearMark" : "invalid.amount");
    });

export const amountField = centsField(1);
export const amountBoundField = optional(centsField(0));

export const dayField: z.ZodType<Day, string> = typedAs((text) => {
    const reading = readDay(text);
    return "day" in reading ? { value: reading.day } : t(`invalid.day.${reading.problem}`);
});

export const wholeNumberField = (least: number, most: number, message: string): z.ZodType<number, string> =>
    typedAs((text) => {
        const value = Number(/^\s*(\d{1,3})\s*[%.]?\s*$/.exec(text)?.[1]);
        return value >= least && value <= most ? { value } : message;
    });

export const percentField = wholeNumberField(0, 100, t("invalid.percent"));

const textField = (most: number, tidy: (text: string) => string): z.ZodString =>
    z
        .string()
        .overwrite(tidy)
        .max(most, t("invalid.tooLong", { most: most.toLocaleString() }))
        .refine((text) => !text.includes("\0"), t("invalid.nul"));

export const nameField = (most: number): z.ZodString => textField(most, tidyName).min(1, t("invalid.required"));
export const merchantField = textField(LIMITS.merchantName, tidyName);
export const noteField = textField(LIMITS.note, (text) => text.trim());
