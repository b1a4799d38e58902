import {
    categoryFor,
    draftOf,
    expenseFrom,
    findRow,
    lookalikesOf,
    PERSON_IDS,
    type ExpenseDraft,
} from "@couple-expenses/core";
import { saveExpense } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import type React from "react";
import { useWatch } from "react-hook-form";
import { Choice, personOptions } from "../../components/Choice";
import { useAsk } from "../../components/Dialog";
import { SwitchRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { AmountField } from "../../forms/AmountField";
import { askAboutLookalikes } from "../../forms/askAboutLookalikes";
import { ChoiceField } from "../../forms/ChoiceField";
import { DayField } from "../../forms/DayField";
import { MerchantField } from "../../forms/MerchantField";
import { PercentField } from "../../forms/PercentField";
import { dayField } from "../../forms/schemas";
import { TextField } from "../../forms/TextField";
import { useCategoryChoice } from "../../forms/useCategoryChoice";
import { useRecordId, useSheetForm } from "../../forms/useSheetForm";
import { useAppDispatch, useLedger, useMeId, useNames, useToday } from "../../hooks/store";
import type { ScreenProps } from "../../navigation/routes";
import { ratioText } from "../../wording";
import { askAboutSplit } from "./askAboutSplit";
import { blankExpense, expenseSchema, typedExpense, type ExpenseValues, type TypedExpense } from "./expenseForm";
import { ExpensePreview } from "./ExpensePreview";
import { useExpenseLocation } from "./useExpenseLocation";

export const ExpenseSheet: React.FC<ScreenProps<"ExpenseSheet">> = ({ route }) => {
    const { editId, copyId } = route.params;
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const ledger = useLedger();
    const names = useNames();
    const meId = useMeId();
    const today = useToday();
    const id = useRecordId(editId);
    const source = findRow(ledger.expenses, editId ?? copyId ?? "");
    const original = source && draftOf(ledger, source);
    const { control, getValues, setValue, submit, failure } = useSheetForm(
        expenseSchema,
        original ? typedExpense({ ...original, date: editId ? original.date : today }) : blankExpense(meId, today)
    );
    const typed = useWatch({ control }) as TypedExpense;
    const category = useCategoryChoice(typed.categoryId, typed.merchantName);
    const location = useExpenseLocation({
        stored: editId ? original?.position : undefined,
        isToday: dayField.safeParse(typed.date).data === today,
        onNearMerchant: (name) => getValues("merchantName") === "" && setValue("merchantName", name),
    });
    const preview = expenseSchema.safeParse({ ...typed, merchantName: "", note: "" }).data;

    const save = async (values: ExpenseValues): Promise<boolean> => {
        const author = { meId, now: new Date().toISOString() };
        const typedDraft: ExpenseDraft = { ...values, id, categoryId: category.value, position: location.position };
        const draft = await askAboutSplit(ask, ledger, typedDraft, author);
        if (
            draft === null ||
            !(await askAboutLookalikes(ask, lookalikesOf(ledger, expenseFrom(ledger, draft, author), copyId)))
        ) {
            return false;
        }
        await dispatch(saveExpense(draft));
        return true;
    };

    return (
        <Sheet
            title={t(editId ? "expense.editTitle" : "expense.newTitle")}
            summary={<ExpensePreview {...preview} id={id} categoryId={category.value} />}
            failure={failure}
            onSave={() => submit(save)}
        >
            <AmountField
                control={control}
                name="amountCents"
                autoFocus={!source}
                onSubmitEditing={() => submit(save)}
            />
            <MerchantField control={control} name="merchantName" />
            <ChoiceField control={control} name="payerId" label={t("field.payer")} options={personOptions(names)} />
            <Choice {...category} onChange={(chosen) => setValue("categoryId", chosen, { shouldDirty: true })} />
            <ChoiceField
                control={control}
                name="split"
                label={t("expense.split")}
                options={[
                    {
                        value: "category",
                        label: t("expense.categorySplit", {
                            ratio: ratioText(categoryFor(ledger, category.value)?.shareA ?? 50),
                        }),
                    },
                    ...PERSON_IDS.map((personId) => ({
                        value: personId,
                        personId,
                        label: t("expense.only", { name: names[personId] }),
                    })),
                    { value: "custom", label: t("expense.customSplit") },
                ]}
            />
            {typed.split === "custom" && <PercentField control={control} name="customShareA" />}
            <DayField control={control} name="date" label={t("field.date")} />
            <TextField control={control} name="note" label={t("field.note")} />
            {location.isEnabled && (
                <SwitchRow title={t("expense.saveLocation")} value={location.isSaved} onChange={location.setSaved} />
            )}
        </Sheet>
    );
};
