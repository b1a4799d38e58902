import type { Expense, Merchant, Position, Timestamp } from "@couple-expenses/types";
import { activeCategories, categoryIdFor } from "./categories";
import { compareText } from "./collections";
import { merchantIdFor } from "./ids";
import { newestEntries, type Ledger } from "./ledger";
import { memoByRef } from "./memo";
import { isExpense } from "./money";
import { allRows, findRow, type Table } from "./table";
import { foldText, normalizeName, tidyName } from "./text";

const NEARBY_METRES = 100;
const EARTH_RADIUS_METRES = 6_371_000;

export interface Inference {
    categoryId: string;
    strength: "suggested" | "weak";
}

export const foldedName = memoByRef((merchant: Merchant): string => foldText(merchant.name));

const mostUsedFirst = memoByRef((table: Table<Merchant>): readonly Merchant[] =>
    allRows(table)
        .filter(({ deleted }) => !deleted)
        .sort((first, second) => second.useCount - first.useCount || compareText(first.id, second.id))
);

export const merchantNameOf = (ledger: Ledger, id: string | null): string =>
    (id === null ? undefined : findRow(ledger.merchants, id)?.name) ?? "";

/** The same name first; failing that, the one that differs only in its accents. */
export const findMerchant = (ledger: Ledger, name: string): Merchant | undefined => {
    const normalized = normalizeName(name);
    const folded = foldText(name);
    const alike = allRows(ledger.merchants).filter((merchant) => foldedName(merchant) === folded);
    return alike.find(({ normalizedName }) => normalizedName === normalized) ?? alike[0];
};

/** Names that start with the text come before names that only contain it. */
export const suggestMerchants = (ledger: Ledger, text: string, count: number): Merchant[] => {
    const folded = foldText(text);
    const starting: Merchant[] = [];
    const containing: Merchant[] = [];
    for (const merchant of mostUsedFirst(ledger.merchants)) {
        const position = foldedName(merchant).indexOf(folded);
        if (position > 0) {
            containing.push(merchant);
        } else if (position === 0 && starting.push(merchant) === count) {
            break;
        }
    }
    return starting.concat(containing).slice(0, count);
};

/** From the merchant's last three live expenses, if they agree. A single use gives a weak suggestion. */
export const inferCategory = (ledger: Ledger, merchant: Merchant): Inference | null => {
    const used = newestEntries(
        ledger,
        3,
        (entry): entry is Expense => isExpense(entry) && entry.merchantId === merchant.id
    ).map(({ categoryId }) => categoryIdFor(ledger, categoryId));
    const category = activeCategories(ledger).find(({ id }) => id === used[0]);
    if (category === undefined || used.some((id) => id !== category.id)) {
        return null;
    }
    return { categoryId: category.id, strength: used.length === 1 ? "weak" : "suggested" };
};

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

const metresBetween = (from: Position, to: Position): number => {
    const haversine =
        Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
};

export const positionIn = ({ lat, lng }: Pick<Merchant, "lat" | "lng">): Position | null =>
    lat === null || lng === null ? null : { lat, lng };

export const nearestMerchant = (ledger: Ledger, here: Position): Merchant | undefined => {
    let nearest: Merchant | undefined;
    let limit = NEARBY_METRES;
    for (const merchant of mostUsedFirst(ledger.merchants)) {
        const there = positionIn(merchant);
        const metres = there === null ? Infinity : metresBetween(here, there);
        if (metres < limit || (metres === limit && nearest === undefined)) {
            [nearest, limit] = [merchant, metres];
        }
    }
    return nearest;
};

/** The merchant of that name, which may be one that is not stored yet. Null for no name. */
export const merchantNamed = (ledger: Ledger, name: string, now: Timestamp): Merchant | null => {
    const normalizedName = normalizeName(name);
    if (normalizedName === "") {
        return null;
    }
    return (
        findMerchant(ledger, name) ?? {
            id: merchantIdFor(normalizedName),
            name: tidyName(name),
            normalizedName,
            lastCategoryId: null,
            lat: null,
            lng: null,
            useCount: 0,
            updatedAt: now,
            deleted: false,
        }
    );
};
