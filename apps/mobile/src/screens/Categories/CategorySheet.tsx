import { findRow, isCategoryNameTaken, listedCategories } from "@couple-expenses/core";
import { removeCategory, saveCategory } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import { LIMITS } from "@couple-expenses/types";
import { useState } from "react";
import type React from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { SwitchField } from "../../forms/ChoiceField";
import { PercentField } from "../../forms/PercentField";
import { nameField, percentField } from "../../forms/schemas";
import { TextField } from "../../forms/TextField";
import { useRecordId, useSheetForm } from "../../forms/useSheetForm";
import { useAppDispatch, useLedger } from "../../hooks/store";
import type { ScreenProps } from "../../navigation/routes";
import { CATEGORY_COLORS } from "../../theme";
import { ColorChoice } from "./ColorChoice";
import { RemovalDialog } from "./RemovalDialog";

export const CategorySheet: React.FC<ScreenProps<"CategorySheet">> = ({ route }) => {
    const { editId } = route.params;
    const dispatch = useAppDispatch();
    const ledger = useLedger();
    const id = useRecordId(editId);
    const stored = findRow(ledger.categories, editId ?? "");
    const [isRemoving, setRemoving] = useState(false);
    const schema = z.object({
        // Two phones can each add the same name; either must stay editable.
        name: nameField(LIMITS.categoryName).refine(
            (name) => name === stored?.name || !isCategoryNameTaken(ledger, name, id),
            t("categories.nameTaken")
        ),
        color: z.string(),
        shareA: percentField,
        archived: z.boolean(),
    });
    const unusedColor = Object.values(CATEGORY_COLORS).find((color) =>
        listedCategories(ledger).every((other) => other.color !== color)
    );
    const { control, setValue, submit, finish, failure } = useSheetForm(schema, {
        name: stored?.name ?? "",
        color: stored?.color ?? unusedColor ?? CATEGORY_COLORS.teal,
        shareA: String(stored?.shareA ?? 50),
        archived: stored?.archived ?? false,
    });
    const [color, shareA] = useWatch({ control, name: ["color", "shareA"] });

    return (
        <Sheet
            title={t(stored ? "categories.editTitle" : "categories.newTitle")}
            summary={stored && shareA !== String(stored.shareA) && <Notice message={t("categories.fromNowOn")} />}
            failure={failure}
            onSave={() => submit((values) => dispatch(saveCategory({ ...values, id })))}
        >
            <TextField control={control} name="name" label={t("categories.name")} autoFocus={!stored} />
            <PercentField control={control} name="shareA" />
            <ColorChoice value={color} onChange={(chosen) => setValue("color", chosen, { shouldDirty: true })} />
            {stored && (
                <>
                    <SwitchField
                        control={control}
                        name="archived"
                        title={t("categories.archived")}
                        hint={t("categories.archivedHint")}
                    />
                    <Button
                        kind="destructive"
                        icon="delete"
                        label={t("categories.remove")}
                        onPress={() => setRemoving(true)}
                    />
                </>
            )}
            {stored && isRemoving && (
                <RemovalDialog
                    category={stored}
                    onCancel={() => setRemoving(false)}
                    onRemove={(mergeInto) => {
                        setRemoving(false);
                        finish(() => dispatch(removeCategory(id, mergeInto)));
                    }}
                />
            )}
        </Sheet>
    );
};
