import {
    balanceOf,
    consequenceOf,
    debtOf,
    findRow,
    lookalikesOf,
    partnerOf,
    planTransfer,
    settlementPaidBy,
    transferFrom,
} from "@couple-expenses/core";
import { saveTransfer } from "@couple-expenses/redux";
import { shortDay, t } from "@couple-expenses/translations";
import { personIdSchema } from "@couple-expenses/types";
import type React from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { personOptions } from "../../components/Choice";
import { ConsequenceNote } from "../../components/ConsequenceNote";
import { useAsk } from "../../components/Dialog";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { AmountField } from "../../forms/AmountField";
import { askAboutLookalikes } from "../../forms/askAboutLookalikes";
import { ChoiceField } from "../../forms/ChoiceField";
import { DayField } from "../../forms/DayField";
import { amountField, dayField, noteField } from "../../forms/schemas";
import { TextField } from "../../forms/TextField";
import { useRecordId, useSheetForm } from "../../forms/useSheetForm";
import { useAppDispatch, useLedger, useMeId, useNames, useToday } from "../../hooks/store";
import type { ScreenProps } from "../../navigation/routes";
import { money } from "../../wording";

const schema = z.object({ amountCents: amountField, fromId: personIdSchema, date: dayField, note: noteField });

export const TransferSheet: React.FC<ScreenProps<"TransferSheet">> = ({ route }) => {
    const { editId, prefill } = route.params;
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const ledger = useLedger();
    const names = useNames();
    const meId = useMeId();
    const today = useToday();
    const id = useRecordId(editId);
    const stored = findRow(ledger.transfers, editId ?? "");
    const given = stored ?? prefill;
    const { control, submit, failure } = useSheetForm(schema, {
        amountCents: given ? money.editable(given.amountCents) : "",
        // It is nearly always the one who owes who pays.
        fromId: given?.fromId ?? debtOf(balanceOf(ledger).balanceCents)?.debtorId ?? meId,
        date: shortDay(stored?.date ?? today),
        note: stored?.note ?? "",
    });
    const typed = useWatch({ control });
    // Its settlement may sync in while the sheet is open; Save then says why it cannot be changed.
    const isLocked = stored !== undefined && settlementPaidBy(ledger, stored) !== null;
    const preview = isLocked ? undefined : schema.safeParse({ ...typed, note: "" }).data;

    const save = async (values: z.output<typeof schema>): Promise<boolean> => {
        const draft = { ...values, id };
        if (
            !(await askAboutLookalikes(
                ask,
                lookalikesOf(ledger, transferFrom(ledger, draft, new Date().toISOString()))
            ))
        ) {
            return false;
        }
        await dispatch(saveTransfer(draft));
        return true;
    };

    return (
        <Sheet
            title={t(editId ? "transfer.editTitle" : "transfer.newTitle")}
            summary={
                preview ? (
                    <ConsequenceNote
                        consequence={consequenceOf(
                            ledger,
                            planTransfer(ledger, { ...preview, id }, `${today}T00:00:00.000Z`)
                        )}
                    />
                ) : (
                    <Text kind="hint">{t("transfer.previewHint")}</Text>
                )
            }
            failure={failure}
            onSave={() => submit(save)}
        >
            <AmountField
                control={control}
                name="amountCents"
                autoFocus={!stored}
                onSubmitEditing={() => submit(save)}
            />
            <ChoiceField control={control} name="fromId" label={t("transfer.from")} options={personOptions(names)} />
            <Text kind="label">{t("transfer.toName", { name: names[partnerOf(typed.fromId ?? meId)] })}</Text>
            <DayField control={control} name="date" label={t("field.date")} />
            <TextField control={control} name="note" label={t("field.note")} />
        </Sheet>
    );
};
