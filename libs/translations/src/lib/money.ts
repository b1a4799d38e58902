export interface MoneyFormat {
    /** The mark between thousands, to read typed amounts by. */
    groupingMark: string;
    amount(cents: number): string;
    signed(cents: number): string;
    /** Short enough for a calendar cell: exact under €1,000, then in whole euros, then in thousands. */
    brief(cents: number): string;
    /** As the user would type it, to fill a field with. */
    editable(cents: number): string;
}

/** With no locale, the phone's. Dividing by 100 is for display only, and exact for any sum that a ledger can reach. */
export const moneyFormat = (locale?: string): MoneyFormat => {
    const exact = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
    const whole = new Intl.NumberFormat(locale, {
        style: "currency",
        currency: "EUR",
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
    });
    // Not formatToParts, which Hermes lacks on iOS.
    const [, groupingMark = ",", decimalMark = "."] = /(\D)567(\D)89/.exec(exact.format(1_234_567.89)) ?? [];
    return {
        groupingMark,
        amount: (cents) => exact.format(cents / 100),
        signed: (cents) => (cents > 0 ? "+" : cents < 0 ? "−" : "") + exact.format(Math.abs(cents) / 100),
        brief: (cents) => {
            if (cents >= 1_000_000) {
                return whole.format(cents / 100_000).replace(/\d(?!.*\d)/, "$&k");
            }
            return (cents < 100_000 ? exact : whole).format(cents / 100);
        },
        editable: (cents) => `${Math.floor(cents / 100)}${decimalMark}${String(cents % 100).padStart(2, "0")}`,
    };
};
