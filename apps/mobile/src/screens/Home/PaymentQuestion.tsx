import { consequenceOf, planAnswer, transfersInDoubt, type Ledger } from "@couple-expenses/core";
import { answerPaymentQuestion } from "@couple-expenses/redux";
import { dayAndTime, longDay, t } from "@couple-expenses/translations";
import { useState } from "react";
import type React from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { BalanceAfterwards } from "../../components/ConsequenceNote";
import { Icon } from "../../components/Icon";
import { Card, Fill } from "../../components/Layout";
import { Failure } from "../../components/Notice";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useAppDispatch, useNames, useToday } from "../../hooks/store";
import { useAction } from "../../hooks/useAction";
import { useColors } from "../../theme";
import { money } from "../../wording";

export const PaymentQuestion: React.FC<{ ledger: Ledger }> = ({ ledger }) => {
    const dispatch = useAppDispatch();
    const colors = useColors();
    const names = useNames();
    const today = useToday();
    const { run, failure } = useAction();
    const [ticks, setTicks] = useState<Record<string, boolean>>({});
    const doubts = transfersInDoubt(ledger);
    const happened = new Map(doubts.map(({ transfer, counted }) => [transfer.id, ticks[transfer.id] ?? counted]));
    const { balanceCents } = consequenceOf(ledger, planAnswer(ledger, happened));

    return (
        <Card padded testID="payment-question" style={{ backgroundColor: colors.noticeContainer }}>
            <Text kind="title" role="heading" aria-level={2}>
                {t("question.title")}
            </Text>
            <Text kind="hint">{t("question.body")}</Text>
            {doubts.map(({ transfer: { id, fromId, toId, amountCents, date, createdAt, note } }) => {
                const ticked = happened.get(id) === true;
                const payment = t("balance.paid", {
                    debtor: names[fromId],
                    creditor: names[toId],
                    amount: money.amount(amountCents),
                });
                return (
                    <Touchable
                        key={id}
                        role="checkbox"
                        aria-checked={ticked}
                        onPress={() => setTicks({ ...ticks, [id]: !ticked })}
                        style={styles.payment}
                    >
                        <View
                            style={[
                                styles.box,
                                { borderColor: colors.primary },
                                ticked && { backgroundColor: colors.primary },
                            ]}
                        >
                            {ticked && <Icon name="check" size={16} color={colors.onPrimary} />}
                        </View>
                        <Fill>
                            <Text kind="label">{t("question.payment", { payment, day: longDay(date, today) })}</Text>
                            <Text kind="caption" numberOfLines={2}>
                                {[t("question.recorded", { moment: dayAndTime(new Date(createdAt)) }), note]
                                    .filter(Boolean)
                                    .join(" · ")}
                            </Text>
                        </Fill>
                    </Touchable>
                );
            })}
            <BalanceAfterwards cents={balanceCents} />
            <Failure message={failure} />
            <Button
                label={t("question.confirm")}
                onPress={() => run(() => dispatch(answerPaymentQuestion(happened)))}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    payment: { flexDirection: "row", alignItems: "center", gap: 12 },
    box: { width: 24, height: 24, alignItems: "center", justifyContent: "center", borderWidth: 2, borderRadius: 6 },
});
