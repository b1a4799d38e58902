import { categoryFor, findEntry, isExpense, settledStateOf, settlementPaidBy } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import type React from "react";
import { StyleSheet } from "react-native";
import { Badge, CategoryBadge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Card, Column, Fill, Row } from "../../components/Layout";
import { Failure, Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Shares } from "../../components/Shares";
import { Text } from "../../components/Text";
import { useLedger } from "../../hooks/store";
import { useAction } from "../../hooks/useAction";
import { useDeleteEntry } from "../../hooks/useDeleteEntry";
import type { ScreenProps } from "../../navigation/routes";
import { entryTitle, money } from "../../wording";
import { entryFacts } from "./entryFacts";

export const EntryDetailScreen: React.FC<ScreenProps<"EntryDetail">> = ({ navigation, route }) => {
    const { id } = route.params;
    const ledger = useLedger();
    const deleteEntry = useDeleteEntry();
    const { run, failure } = useAction();
    const entry = findEntry(ledger, id);
    const title = t(entry === undefined || isExpense(entry) ? "detail.expenseTitle" : "entry.transfer");

    if (entry === undefined || entry.deleted) {
        return (
            <Screen title={title}>
                <EmptyState icon="delete" title={t("detail.gone")} hint={t("detail.goneHint")} />
            </Screen>
        );
    }
    const settlement = isExpense(entry) ? null : settlementPaidBy(ledger, entry);
    const settledState = settledStateOf(ledger, entry);

    const actions = settlement ? (
        <>
            <Notice message={t("detail.locked")} />
            <Button
                kind="tonal"
                label={t("detail.openSettlement")}
                onPress={() => navigation.navigate("Statement", { id: settlement.id })}
            />
        </>
    ) : (
        <>
            <Failure message={failure} />
            {isExpense(entry) && (
                // In place of this screen, so that saving leads back to the list that shows the copy.
                <Button
                    kind="tonal"
                    icon="copy"
                    label={t("detail.duplicate")}
                    onPress={() => navigation.replace("ExpenseSheet", { copyId: id })}
                />
            )}
            <Row wrap>
                <Button
                    grow
                    kind="destructive"
                    icon="delete"
                    label={t("action.delete")}
                    onPress={() => run(async () => (await deleteEntry(entry)) && navigation.goBack())}
                />
                <Button
                    grow
                    icon="edit"
                    label={t("action.edit")}
                    onPress={() =>
                        navigation.navigate(isExpense(entry) ? "ExpenseSheet" : "TransferSheet", { editId: id })
                    }
                />
            </Row>
        </>
    );

    return (
        <Screen title={title} footer={actions}>
            <Card padded>
                <Row gap={12}>
                    {isExpense(entry) ? (
                        <CategoryBadge size={52} category={categoryFor(ledger, entry.categoryId)} />
                    ) : (
                        <Badge size={52} icon="transfer" />
                    )}
                    <Fill>
                        <Text kind="strong">{entryTitle(ledger, entry)}</Text>
                        <Text kind="sentence">{money.amount(entry.amountCents)}</Text>
                        {settledState !== "open" && <Text kind="hint">{t(`entry.${settledState}`)}</Text>}
                    </Fill>
                </Row>
                {isExpense(entry) && <Shares split={entry} />}
            </Card>
            <Card padded>
                {entryFacts(ledger, entry).map(([label, value]) => (
                    <Row key={label} style={styles.fact}>
                        <Column style={styles.label}>
                            <Text kind="hint">{label}</Text>
                        </Column>
                        <Fill>
                            <Text selectable>{value}</Text>
                        </Fill>
                    </Row>
                ))}
            </Card>
        </Screen>
    );
};

const styles = StyleSheet.create({
    fact: { alignItems: "baseline" },
    label: { width: "28%" },
});
