import { categoriesOnOffer, categoryFor, findMerchant, inferCategory, startingCategory } from "@couple-expenses/core";
import { selectProfile } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import { useMemo } from "react";
import { categoryOptions, type ChoiceProps } from "../components/Choice";
import { useAppSelector, useLedger } from "../hooks/store";

/** The category that a form stands at: the user's choice, else the merchant's usual one, else the one last used. */
export const useCategoryChoice = (
    chosenId: string,
    merchantName: string
): Omit<ChoiceProps<string>, "onChange"> & { value: string } => {
    const ledger = useLedger();
    const lastUsedId = useAppSelector((state) => selectProfile(state)?.lastCategoryId ?? null);
    const merchant = chosenId === "" && merchantName !== "" ? findMerchant(ledger, merchantName) : undefined;
    const inference = useMemo(() => merchant && inferCategory(ledger, merchant), [ledger, merchant]);
    const value =
        categoryFor(ledger, chosenId)?.id ??
        inference?.categoryId ??
        (chosenId || startingCategory(ledger, lastUsedId)?.id) ??
        "";
    return {
        label: t("field.category"),
        remark: inference ? t(`expense.${inference.strength}`) : undefined,
        options: categoryOptions(categoriesOnOffer(ledger, value)),
        value,
    };
};
