import type { Day } from "@couple-expenses/types";
import { dayInMonth, type Period } from "./days";
import { foldText } from "./text";

export type DayReading = { day: Day } | { problem: "invalid" | "unclearOrder" | "outOfRange" };

/** Catches a mistyped year, which in a recurring template would create centuries of expenses. */
export const TYPABLE_DAYS: Period = { from: "1990-01-01", to: "2099-12-31" };

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

const monthNamed = (name: string): number => MONTHS.indexOf(name.slice(0, 3)) + 1;

const dayFrom = (year: string, month: string | number, day: string): DayReading => {
    const yearAndMonth = `${year}-${String(month).padStart(2, "0")}`;
    const typed = `${yearAndMonth}-${day.padStart(2, "0")}`;
    if (Number(month) < 1 || Number(month) > 12 || Number(day) < 1 || dayInMonth(yearAndMonth, Number(day)) !== typed) {
        return { problem: "invalid" };
    }
    return typed < TYPABLE_DAYS.from || typed > TYPABLE_DAYS.to ? { problem: "outOfRange" } : { day: typed };
};

/** Reads 2027-03-05, 5 March 2027, March 5, 2027 and 5.3.2027. With slashes, only if day and month cannot be mixed up. */
export const readDay = (input: string): DayReading => {
    const text = foldText(input.slice(0, 40));
    const [first = "", second = "", third = "", ...rest] = text.split(/[\s,./-]+/);
    const shape = [first, second, third].map((part) =>
        part
            .replace(/^\d{4}$/, "Y")
            .replace(/^\d\d?$/, "N")
            .replace(/^[a-z]{3,}$/, "M")
    );
    switch (rest.length === 0 && shape.join(" ")) {
        case "Y N N":
            return dayFrom(first, second, third);
        case "N M Y":
            return dayFrom(third, monthNamed(second), first);
        case "M N Y":
            return dayFrom(third, monthNamed(first), second);
        case "N N Y":
            if (text.includes(".") || Number(first) > 12 || Number(first) === Number(second)) {
                return dayFrom(third, second, first);
            }
            return Number(second) > 12 ? dayFrom(third, first, second) : { problem: "unclearOrder" };
        default:
            return { problem: "invalid" };
    }
};
