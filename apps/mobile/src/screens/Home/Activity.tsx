import { doubtsIn, newestEntries } from "@couple-expenses/core";
import { selectAccount, selectLedger } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import type { Entry } from "@couple-expenses/types";
import { useNavigation } from "@react-navigation/native";
import type React from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { EntryRow } from "../../components/EntryRow";
import { Card, Row, Section } from "../../components/Layout";
import { useAppSelector } from "../../hooks/store";
import { PaymentQuestion } from "./PaymentQuestion";
import { SettlementNotices } from "./SettlementNotices";

const RECENT_ENTRIES = 10;

/** All that is below the balance: what needs attention, what can be done, and the latest entries. */
export const Activity: React.FC = () => {
    const navigation = useNavigation();
    // Not useLedger: Home shows through behind a sheet.
    const ledger = useAppSelector(selectLedger);
    const hasAccount = useAppSelector((state) => selectAccount(state) !== null);
    const recent = newestEntries(ledger, RECENT_ENTRIES, (_entry): _entry is Entry => true);

    return (
        <>
            <SettlementNotices ledger={ledger} />
            {doubtsIn(ledger.transfers).questions.length > 0 && <PaymentQuestion ledger={ledger} />}
            <Row wrap>
                <Button
                    grow
                    kind="tonal"
                    icon="transfer"
                    label={t("transfer.add")}
                    onPress={() => navigation.navigate("TransferSheet", {})}
                />
                <Button
                    grow
                    kind="tonal"
                    icon="settle"
                    label={t("settle.title")}
                    onPress={() => navigation.navigate("SettleUp")}
                />
            </Row>
            {recent.length > 0 ? (
                <Section title={t("home.recent")}>
                    <Card>
                        {recent.map((entry) => (
                            <EntryRow key={entry.id} entry={entry} />
                        ))}
                    </Card>
                </Section>
            ) : (
                <EmptyState icon="receipt" title={t("home.empty")} hint={t("home.emptyHint")}>
                    {!hasAccount && (
                        <Button
                            kind="text"
                            icon="sync"
                            label={t("account.offer")}
                            onPress={() => navigation.navigate("Account")}
                        />
                    )}
                </EmptyState>
            )}
        </>
    );
};
