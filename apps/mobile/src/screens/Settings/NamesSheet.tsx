import { saveNames } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import type React from "react";
import { Sheet } from "../../components/Sheet";
import { NameFields, namesSchema } from "../../forms/NameFields";
import { useSheetForm } from "../../forms/useSheetForm";
import { useAppDispatch, useNames } from "../../hooks/store";

export const NamesSheet: React.FC = () => {
    const dispatch = useAppDispatch();
    const { control, submit, failure } = useSheetForm(namesSchema, useNames());
    const save = (): void => submit((names) => dispatch(saveNames(names)));
    return (
        <Sheet title={t("settings.names")} failure={failure} onSave={save}>
            <NameFields control={control} onSubmit={save} />
        </Sheet>
    );
};
