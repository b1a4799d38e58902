import { findRow } from "@couple-expenses/core";
import { deleteTemplate, saveTemplate } from "@couple-expenses/redux";
import { monthName, t, weekdayOf } from "@couple-expenses/translations";
import type React from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button";
import { Choice, personOptions } from "../../components/Choice";
import { useAsk } from "../../components/Dialog";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { AmountField } from "../../forms/AmountField";
import { ChoiceField, SwitchField } from "../../forms/ChoiceField";
import { DayField } from "../../forms/DayField";
import { MerchantField } from "../../forms/MerchantField";
import { dayField } from "../../forms/schemas";
import { TextField } from "../../forms/TextField";
import { useCategoryChoice } from "../../forms/useCategoryChoice";
import { useRecordId, useSheetForm } from "../../forms/useSheetForm";
import { useAppDispatch, useLedger, useMeId, useNames, useToday } from "../../hooks/store";
import type { ScreenProps } from "../../navigation/routes";
import { blankTemplate, FREQUENCIES, templateSchema, typedTemplate, type TypedTemplate } from "./templateForm";
import { TemplatePreview } from "./TemplatePreview";

const startHint = ({ frequency, startDate }: TypedTemplate): string | undefined => {
    const start = dayField.safeParse(startDate).data;
    if (start === undefined || frequency === "monthly") {
        return undefined;
    }
    return frequency === "weekly"
        ? t("recurring.everyWeekday", { weekday: weekdayOf(start) })
        : t("recurring.everyYear", { month: monthName(start) });
};

export const RecurringSheet: React.FC<ScreenProps<"RecurringSheet">> = ({ route }) => {
    const { editId } = route.params;
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const ledger = useLedger();
    const meId = useMeId();
    const today = useToday();
    const id = useRecordId(editId);
    const stored = findRow(ledger.recurring, editId ?? "");
    const { control, setValue, submit, finish, failure, formState } = useSheetForm(
        templateSchema,
        stored ? typedTemplate(ledger, stored) : blankTemplate(meId, today)
    );
    const typed = useWatch({ control }) as TypedTemplate;
    const category = useCategoryChoice(typed.categoryId, typed.merchantName);
    const preview = templateSchema.safeParse({ ...typed, merchantName: "" }).data;

    const remove = async (): Promise<boolean> => {
        const answers = [{ label: t("action.delete"), value: true, destructive: true }];
        const confirmed = await ask({ title: t("recurring.deleteTitle"), body: t("recurring.deleteBody"), answers });
        if (confirmed) {
            await dispatch(deleteTemplate(id));
        }
        return confirmed === true;
    };

    return (
        <Sheet
            title={t(stored ? "recurring.editTitle" : "recurring.newTitle")}
            summary={preview && <TemplatePreview draft={{ ...preview, id, categoryId: category.value }} />}
            failure={failure}
            onSave={() => submit((values) => dispatch(saveTemplate({ ...values, id, categoryId: category.value })))}
        >
            {stored && <Text kind="hint">{t("recurring.pastStays")}</Text>}
            <AmountField control={control} name="amountCents" autoFocus={!stored} />
            <MerchantField control={control} name="merchantName" />
            <ChoiceField
                control={control}
                name="payerId"
                label={t("field.payer")}
                options={personOptions(useNames())}
            />
            <Choice {...category} onChange={(chosen) => setValue("categoryId", chosen, { shouldDirty: true })} />
            <ChoiceField
                control={control}
                name="frequency"
                label={t("recurring.frequency")}
                options={FREQUENCIES.map((value) => ({ value, label: t(`recurring.${value}`) }))}
            />
            <DayField control={control} name="startDate" label={t("recurring.startDate")} hint={startHint(typed)} />
            {(typed.frequency !== "weekly" || formState.errors.dayOfMonth) && (
                <TextField
                    control={control}
                    name="dayOfMonth"
                    label={t("recurring.dayOfMonth")}
                    hint={t("recurring.dayHint")}
                    inputMode="numeric"
                />
            )}
            <DayField control={control} name="endDate" label={t("recurring.endDate")} />
            <SwitchField control={control} name="active" title={t("recurring.active")} />
            {stored && (
                <Button kind="destructive" icon="delete" label={t("action.delete")} onPress={() => finish(remove)} />
            )}
        </Sheet>
    );
};
