import {
    consequenceOf,
    expenseFrom,
    namesIn,
    splitAtRisk,
    type Author,
    type ExpenseDraft,
    type Ledger,
} from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import type { Ask } from "../../components/Dialog";
import { Text } from "../../components/Text";
import { balanceSentence, ratioText } from "../../wording";

/** Resolves to the draft to save, or to null. It asks only if a new snapshot of the split would move money unasked. */
export const askAboutSplit = async (
    ask: Ask,
    ledger: Ledger,
    draft: ExpenseDraft,
    author: Author
): Promise<ExpenseDraft | null> => {
    const oldShareA = splitAtRisk(ledger, draft);
    if (oldShareA === null) {
        return draft;
    }
    const outcomeOf = (value: ExpenseDraft): { value: ExpenseDraft; ratio: string; sentence: string } => {
        const record = expenseFrom(ledger, value, author);
        const { balanceCents } = consequenceOf(ledger, [{ type: "expenses", record }]);
        return {
            value,
            ratio: ratioText(record.shareASnapshot),
            sentence: balanceSentence(namesIn(ledger.persons), balanceCents),
        };
    };
    const use = outcomeOf(draft);
    const keep = outcomeOf({ ...draft, ownShareA: oldShareA });
    return ask({
        title: t("resplit.title"),
        body: (
            <>
                <Text>{t("resplit.body", { old: keep.ratio, new: use.ratio })}</Text>
                {[keep, use].map(({ ratio, sentence }) => (
                    <Text key={ratio} kind="label">
                        {t("resplit.outcome", { ratio, sentence })}
                    </Text>
                ))}
            </>
        ),
        answers: [
            { label: t("resplit.keep", { ratio: keep.ratio }), value: keep.value },
            { label: t("resplit.use", { ratio: use.ratio }), value: use.value },
        ],
    });
};
