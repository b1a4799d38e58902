import { PERSON_IDS, percentOf, shareOf, type Split } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import type React from "react";
import { StyleSheet, View } from "react-native";
import { useNames } from "../hooks/store";
import { personTint, useColors } from "../theme";
import { money } from "../wording";
import { Column, Fill, Row } from "./Layout";
import { Text } from "./Text";

export const SplitBar: React.FC<{ shareA: number }> = ({ shareA }) => {
    const colors = useColors();
    return (
        <Row gap={2}>
            {PERSON_IDS.filter((id) => percentOf(id, shareA) > 0).map((id) => (
                <View
                    key={id}
                    style={[styles.bar, { flex: percentOf(id, shareA), backgroundColor: personTint(colors, id).text }]}
                />
            ))}
        </Row>
    );
};

/** Each person's share of an expense, A at the left. */
export const Shares: React.FC<{ split: Split }> = ({ split }) => {
    const colors = useColors();
    const names = useNames();
    return (
        <Column gap={4}>
            <SplitBar shareA={split.shareASnapshot} />
            <Row>
                {PERSON_IDS.map((id) => (
                    <Fill key={id} testID={`share-${id}`}>
                        <Text kind="caption" numberOfLines={1} style={id === "B" && styles.right}>
                            {t("expense.shareOf", { name: names[id] })}
                        </Text>
                        <Text
                            kind="strong"
                            figure
                            color={personTint(colors, id).text}
                            style={id === "B" && styles.right}
                        >
                            {money.amount(shareOf(id, split))}
                        </Text>
                    </Fill>
                ))}
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: 3 },
    right: { textAlign: "right" },
});
