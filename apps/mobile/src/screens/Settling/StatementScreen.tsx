import { consequenceOf, planUnsettling, settlementStatus, statementOf } from "@couple-expenses/core";
import { undoSettlement } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import { useMemo } from "react";
import type React from "react";
import { Button } from "../../components/Button";
import { BalanceAfterwards } from "../../components/ConsequenceNote";
import { useAsk } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { EntryList } from "../../components/EntryList";
import { ExplanationTable } from "../../components/ExplanationTable";
import { Section } from "../../components/Layout";
import { Failure } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SentenceCard } from "../../components/SentenceCard";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { useAppDispatch, useLedger, useNames, useToday } from "../../hooks/store";
import { useAction } from "../../hooks/useAction";
import type { ScreenProps } from "../../navigation/routes";
import { paidSentence, periodText } from "../../wording";

export const StatementScreen: React.FC<ScreenProps<"Statement">> = ({ navigation, route }) => {
    const { id } = route.params;
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const toast = useToast();
    const ledger = useLedger();
    const names = useNames();
    const today = useToday();
    const { run, failure } = useAction();
    const { current, valid } = settlementStatus(ledger);
    const settlement = valid.find((candidate) => candidate.id === id);
    const statement = useMemo(() => settlement && statementOf(ledger, settlement), [ledger, settlement]);

    if (statement === undefined) {
        return (
            <Screen title={t("settlements.statement")}>
                <EmptyState icon="undo" title={t("settlements.gone")} />
            </Screen>
        );
    }

    const undo = async (): Promise<void> => {
        const { balanceCents } = consequenceOf(ledger, planUnsettling(ledger, id));
        const body = (
            <>
                <Text>{t("settlements.undoBody")}</Text>
                <BalanceAfterwards cents={balanceCents} />
            </>
        );
        if (
            await ask({
                title: t("settlements.undoTitle"),
                body,
                answers: [{ label: t("action.undo"), value: true, destructive: true }],
            })
        ) {
            await dispatch(undoSettlement(id));
            navigation.popTo("Tabs", { screen: "Home" });
            toast(t("settlements.undone"));
        }
    };

    const header = (
        <>
            <SentenceCard
                sentence={paidSentence(names, statement.totalCents)}
                cents={0}
                caption={periodText(statement.period, today)}
            />
            <ExplanationTable explanation={statement} still />
            {statement.entries.length > 0 && <Section title={t("entry.count", { count: statement.entries.length })} />}
        </>
    );
    const footer = current?.id === id && (
        <>
            <Failure message={failure} />
            <Button kind="destructive" icon="undo" label={t("settlements.undo")} onPress={() => run(undo)} />
        </>
    );
    return (
        <Screen list title={t("settlements.statement")} footer={footer}>
            <EntryList items={statement.entries} header={header} />
        </Screen>
    );
};
