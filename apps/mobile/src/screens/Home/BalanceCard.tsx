import { debtOf, positionOf } from "@couple-expenses/core";
import { selectBalance } from "@couple-expenses/redux";
import { longDay, t } from "@couple-expenses/translations";
import { useNavigation } from "@react-navigation/native";
import type React from "react";
import { StyleSheet } from "react-native";
import { PersonBadge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useAppSelector, useMeId, useNames, useToday } from "../../hooks/store";
import { positionTint, useColors } from "../../theme";
import { balanceSentence } from "../../wording";

const LONG_SENTENCE = 50;

export const BalanceCard: React.FC = () => {
    const navigation = useNavigation();
    const colors = useColors();
    const names = useNames();
    const today = useToday();
    const { balanceCents, settlement } = useAppSelector(selectBalance);
    const tint = positionTint(colors, positionOf(useMeId(), balanceCents));
    const sentence = balanceSentence(names, balanceCents);
    const debt = debtOf(balanceCents);
    const { debtorId, creditorId } = debt ?? ({ debtorId: "A", creditorId: "B" } as const);

    return (
        <Touchable
            onPress={() => navigation.navigate("Explanation")}
            style={[styles.card, { backgroundColor: tint.fill }]}
        >
            <Row>
                <PersonBadge id={debtorId} name={names[debtorId]} size={32} />
                <Icon name={debt === null ? "even" : "owes"} color={tint.text} size={20} />
                <PersonBadge id={creditorId} name={names[creditorId]} size={32} />
            </Row>
            <Text
                kind={sentence.length > LONG_SENTENCE ? "title" : "sentence"}
                testID="balance-sentence"
                aria-live="polite"
                color={tint.text}
            >
                {sentence}
            </Text>
            <Row spread wrap>
                <Text kind="hint">
                    {settlement
                        ? t("home.lastSettled", { day: longDay(settlement.asOfDate, today) })
                        : t("home.neverSettled")}
                </Text>
                <Row gap={2}>
                    <Text kind="label">{t("home.explain")}</Text>
                    <Icon name="forward" color={colors.onSurface} size={16} />
                </Row>
            </Row>
        </Touchable>
    );
};

const styles = StyleSheet.create({ card: { gap: 12, padding: 20, borderRadius: 24 } });
