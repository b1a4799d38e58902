import { DateTime } from "luxon";

// In the language of the text around them. A month's name, unlike its number, reads the same in every country.
const LOCALE = "en-US";

/** Takes a day or a month. In UTC, so that no time zone can shift it. */
const formatted = (day: string, pattern: string): string => {
    const [year = 0, month = 1, dayOfMonth = 1] = day.split("-").map(Number);
    return DateTime.utc(year, month, dayOfMonth, { locale: LOCALE }).toFormat(pattern);
};

const yearUnless = (day: string, today: string | undefined): string =>
    today?.startsWith(day.slice(0, 4)) ? "" : " yyyy";

/** "10 March", with the year unless it is that of `today`. */
export const longDay = (day: string, today?: string): string => formatted(day, `d MMMM${yearUnless(day, today)}`);

export const shortDay = (day: string, today?: string): string => formatted(day, `d MMM${yearUnless(day, today)}`);

export const weekdayOf = (day: string): string => formatted(day, "cccc");

export const longMonth = (month: string): string => formatted(month, "MMMM yyyy");

export const shortMonth = (month: string): string => formatted(month, "MMM");

export const monthName = (month: string): string => formatted(month, "MMMM");

/** On the phone's clock. */
export const dayAndTime = (moment: Date): string =>
    DateTime.fromJSDate(moment).toFormat("d MMM, HH:mm", { locale: LOCALE });
