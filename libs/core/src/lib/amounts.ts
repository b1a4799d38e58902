import { LIMITS } from "@couple-expenses/types";

export type AmountReading = { cents: number } | { problem: "invalid" | "unclearMark" };

const INVALID: AmountReading = { problem: "invalid" };
const LONGEST_INPUT = 40;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Thousands in threes, or the Indian way in twos; a decimal mark must differ from the grouping mark.
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;
const LONE_MARK_BEFORE_THREE_DIGITS = /^\d*([.,])\d{3}$/;

/**
 * Reads a typed amount. A comma or a dot is the decimal mark in every locale. "1.234" could mean either, so it is taken
 * as thousands only if its mark is `groupingMark`, the one that the phone's locale uses.
 */
export const readAmount = (input: string, groupingMark: string, leastCents = 1): AmountReading => {
    if (input.length > LONGEST_INPUT) {
        return INVALID;
    }
    const text = input
        .normalize("NFKC")
        .trim()
        .replace(/^(?:€|eur)|(?:€|euros?|eur)$/i, "")
        .trim()
        .replaceAll("’", "'")
        .replace(/\s*([.,])\s*/g, "$1")
        .replace(/\s+/g, " ");
    const loneMark = LONE_MARK_BEFORE_THREE_DIGITS.exec(text)?.[1];
    if (loneMark !== undefined && loneMark !== groupingMark) {
        return { problem: "unclearMark" };
    }
    const grouped = GROUPED.exec(text);
    const [whole, fraction = ""] = grouped ? [grouped[1], grouped[3]] : (PLAIN.exec(text)?.slice(1) ?? []);
    if (whole === undefined || whole + fraction === "") {
        return INVALID;
    }
    const cents = Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
    return cents >= leastCents && cents <= LIMITS.amountCents ? { cents } : INVALID;
};
