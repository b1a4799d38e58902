import { PERSON_IDS, type Names } from "@couple-expenses/core";
import type { Category, PersonId } from "@couple-expenses/types";
import type React from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { personTint, TOUCH_TARGET, useColors, type Tint } from "../theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
    value: Value;
    label: string;
    /** A category's colour. */
    dot?: string;
    personId?: PersonId;
}

export const personOptions = (names: Names): Option<PersonId>[] =>
    PERSON_IDS.map((id) => ({ value: id, label: names[id], personId: id }));

export const categoryOptions = (categories: readonly Category[]): Option<string>[] =>
    categories.map(({ id, name, color }) => ({ value: id, label: name, dot: color }));

interface ChipProps extends Omit<Option<unknown>, "value"> {
    role: "radio" | "checkbox" | "button";
    selected?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

export const Chip: React.FC<ChipProps> = ({ label, dot, personId, role, selected = false, disabled, onPress }) => {
    const colors = useColors();
    const tint: Tint = personId
        ? personTint(colors, personId)
        : { text: colors.onPrimaryContainer, fill: colors.primaryContainer };
    return (
        <Touchable
            role={role}
            aria-checked={role === "button" ? undefined : selected}
            disabled={disabled}
            onPress={onPress}
            style={styles.target}
        >
            <Row
                gap={6}
                style={[
                    styles.chip,
                    selected
                        ? { backgroundColor: tint.fill, borderColor: tint.text }
                        : { borderColor: colors.outlineVariant },
                ]}
            >
                {selected && <Icon name="check" size={14} color={tint.text} />}
                {!selected && dot !== undefined && <View style={[styles.dot, { backgroundColor: dot }]} />}
                <Text kind="label" numberOfLines={2} color={selected ? tint.text : colors.onSurfaceVariant}>
                    {label}
                </Text>
            </Row>
        </Touchable>
    );
};

export const Chips: React.FC<ViewProps> = (props) => <View style={styles.chips} {...props} />;

export interface ChoiceProps<Value> {
    label: string;
    hideLabel?: boolean;
    /** Beside the label: why this is chosen. */
    remark?: string;
    options: readonly Option<Value>[];
    /** A list, if several may be chosen. */
    value: Value | readonly Value[];
    onChange: (value: Value) => void;
}

export const Choice = <Value extends string>({
    label,
    hideLabel,
    remark,
    options,
    value,
    onChange,
}: ChoiceProps<Value>): React.ReactElement => {
    const colors = useColors();
    const isMultiple = typeof value !== "string";
    return (
        <View>
            {!hideLabel && (
                <Row>
                    <Text kind="hint">{label}</Text>
                    {remark !== undefined && (
                        <Text kind="label" color={colors.primary}>
                            {remark}
                        </Text>
                    )}
                </Row>
            )}
            <Chips role={isMultiple ? "group" : "radiogroup"} aria-label={label}>
                {options.map(({ value: own, ...looks }) => (
                    <Chip
                        key={own}
                        role={isMultiple ? "checkbox" : "radio"}
                        selected={isMultiple ? value.includes(own) : value === own}
                        onPress={() => onChange(own)}
                        {...looks}
                    />
                ))}
            </Chips>
        </View>
    );
};

const styles = StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
    target: { minWidth: TOUCH_TARGET, maxWidth: "100%", paddingVertical: 4 },
    chip: { minHeight: 38, justifyContent: "center", paddingHorizontal: 10, borderWidth: 1, borderRadius: 10 },
    dot: { width: 10, height: 10, marginHorizontal: 2, borderRadius: 5 },
});
