import { nearestMerchant } from "@couple-expenses/core";
import { selectLedger, selectProfile } from "@couple-expenses/redux";
import type { Position } from "@couple-expenses/types";
import { useEffect, useEffectEvent, useState } from "react";
import { useAppSelector } from "../../hooks/store";
import { locator } from "../../platform/locator";

interface Options {
    /** Where the expense was saved, if it is being edited. Undefined for a new one. */
    stored: Position | null | undefined;
    isToday: boolean;
    onNearMerchant: (name: string) => void;
}

interface ExpenseLocation {
    isEnabled: boolean;
    isSaved: boolean;
    setSaved: (saved: boolean) => void;
    /** What to store. A read that is still under way counts as none, so Save never waits for it. */
    position: Position | null;
}

export const useExpenseLocation = ({ stored, isToday, onNearMerchant }: Options): ExpenseLocation => {
    const ledger = useAppSelector(selectLedger);
    const isEnabled = useAppSelector((state) => selectProfile(state)?.locationEnabled === true);
    const [choice, setSaved] = useState<boolean>();
    const [here, setHere] = useState<Position | null>(null);
    const isNew = stored === undefined;
    // An expense of another day is not being entered at the merchant's.
    const isSaved = choice ?? (isNew ? isToday : stored !== null);
    const needsReading = isEnabled && here === null && (isNew || (isSaved && stored === null));

    const onRead = useEffectEvent((position: Position | null) => {
        setHere(position);
        const merchant = position && isNew ? nearestMerchant(ledger, position) : undefined;
        if (merchant !== undefined) {
            onNearMerchant(merchant.name);
        }
    });

    useEffect(() => {
        let isWanted = true;
        if (needsReading) {
            void locator.read().then((position) => isWanted && onRead(position));
        }
        return () => {
            isWanted = false;
        };
    }, [needsReading]);

    return { isEnabled, isSaved, setSaved, position: isSaved ? (stored ?? here) : null };
};
