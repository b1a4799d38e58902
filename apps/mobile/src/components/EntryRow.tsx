import {
    categoryFor,
    countedEffect,
    effectOf,
    isExpense,
    positionOf,
    settledStateOf,
    type Ledger,
} from "@couple-expenses/core";
import { selectIsUnsynced } from "@couple-expenses/redux";
import { shortDay, t } from "@couple-expenses/translations";
import type { Entry } from "@couple-expenses/types";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import type React from "react";
import { View } from "react-native";
import { useAppSelector, useLedger, useMeId, useNames, useToday } from "../hooks/store";
import { personTint, positionTint, useColors } from "../theme";
import { entryTitle, money, splitText } from "../wording";
import { Badge, CategoryBadge } from "./Badge";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

interface Props {
    entry: Entry;
    /** Shown only, as in a dialog. */
    still?: boolean;
}

/** What the row takes from the ledger. Only values that stay equal, so that a save redraws only the rows it changes. */
interface Looks {
    title: string;
    category: ReturnType<typeof categoryFor>;
    effectCents: number;
    settledState: ReturnType<typeof settledStateOf>;
}

const looksOf = (ledger: Ledger, entry: Entry): Looks => ({
    title: entryTitle(ledger, entry),
    category: isExpense(entry) ? categoryFor(ledger, entry.categoryId) : undefined,
    effectCents: countedEffect(ledger, entry),
    settledState: settledStateOf(ledger, entry),
});

const Drawing = memo<Props & Looks>(({ entry, still, title, category, effectCents, settledState }) => {
    const navigation = useNavigation();
    const colors = useColors();
    const names = useNames();
    const today = useToday();
    const mine = positionOf(useMeId(), effectCents);
    const isUnsynced = useAppSelector((state) =>
        selectIsUnsynced(state, isExpense(entry) ? "expenses" : "transfers", entry.id)
    );
    const withoutEffect = t(effectOf(entry) === 0 ? "entry.noEffect" : "entry.notCounted");

    return (
        <ListRow
            testID="entry-row"
            title={title}
            figure={money.amount(entry.amountCents)}
            leading={isExpense(entry) ? <CategoryBadge category={category} /> : <Badge icon="transfer" />}
            onPress={still ? undefined : () => navigation.navigate("EntryDetail", { id: entry.id })}
        >
            <Row spread>
                <Text kind="hint" numberOfLines={2} color={personTint(colors, entry.payerId ?? entry.fromId).text}>
                    {isExpense(entry)
                        ? t("entry.paidBy", {
                              name: names[entry.payerId],
                              split: splitText(names, entry.shareASnapshot),
                          })
                        : t("entry.fromTo", { from: names[entry.fromId], to: names[entry.toId] })}
                </Text>
                <Text kind="hint" figure>
                    {shortDay(entry.date, today)}
                </Text>
            </Row>
            {entry.note !== "" && (
                <Text kind="hint" numberOfLines={1}>
                    {entry.note}
                </Text>
            )}
            <Row spread>
                <Text
                    kind="caption"
                    color={settledState === "settled" || mine === 0 ? undefined : positionTint(colors, mine).text}
                >
                    {mine === 0 ? withoutEffect : t("entry.effect", { amount: money.signed(mine) })}
                </Text>
                <Row gap={4}>
                    {settledState === "settled" && <Icon name="check" size={14} color={colors.onSurfaceVariant} />}
                    {settledState !== "open" && (
                        <Text kind="caption" figure color={settledState === "late" ? colors.onNotice : undefined}>
                            {t(`entry.${settledState}`)}
                        </Text>
                    )}
                    {isUnsynced && (
                        <View role="img" aria-label={t("entry.unsynced")}>
                            <Icon name="unsynced" size={16} color={colors.pending} />
                        </View>
                    )}
                </Row>
            </Row>
        </ListRow>
    );
});

export const EntryRow: React.FC<Props> = (props) => <Drawing {...props} {...looksOf(useLedger(), props.entry)} />;
