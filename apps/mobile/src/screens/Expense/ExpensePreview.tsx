import { categoryFor, consequenceOf, expenseFrom, type ExpenseDraft } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import { memo } from "react";
import { ConsequenceNote } from "../../components/ConsequenceNote";
import { Shares } from "../../components/Shares";
import { Text } from "../../components/Text";
import { useLedger, useMeId } from "../../hooks/store";

type Props = Partial<Pick<ExpenseDraft, "amountCents" | "payerId" | "ownShareA" | "date">> &
    Pick<ExpenseDraft, "id" | "categoryId">;

/** The shares and the balance, as the user types. It takes only what moves money, so other typing does not redraw it. */
export const ExpensePreview = memo<Props>(({ id, categoryId, amountCents, payerId, ownShareA = null, date }) => {
    const ledger = useLedger();
    const meId = useMeId();
    if (!amountCents || !payerId || !date || !categoryFor(ledger, categoryId)) {
        return <Text kind="hint">{t("expense.previewHint")}</Text>;
    }
    const draft = { id, categoryId, amountCents, payerId, ownShareA, date, merchantName: "", note: "", position: null };
    const record = expenseFrom(ledger, draft, { meId, now: `${date}T00:00:00.000Z` });
    return (
        <>
            <Shares split={record} />
            <ConsequenceNote consequence={consequenceOf(ledger, [{ type: "expenses", record }])} />
        </>
    );
});
