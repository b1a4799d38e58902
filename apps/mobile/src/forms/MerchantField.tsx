import { findMerchant, suggestMerchants } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import type React from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Chip, Chips } from "../components/Choice";
import { useReveal } from "../components/FormScroll";
import { useLedger } from "../hooks/store";
import { TextField, type FieldProps } from "./TextField";

const SUGGESTIONS = 4;

export const MerchantField = <Form extends FieldValues>(props: FieldProps<Form>): React.ReactElement => {
    const ledger = useLedger();
    const reveal = useReveal();
    const { value, onChange } = useController(props).field;
    const text: string = value;
    const isOpen = text.trim() !== "" && findMerchant(ledger, text)?.name !== text;
    const suggestions = isOpen ? suggestMerchants(ledger, text, SUGGESTIONS) : [];
    return (
        <View onLayout={({ nativeEvent }) => suggestions.length > 0 && reveal(nativeEvent.layout)}>
            <TextField label={t("field.merchant")} autoCapitalize="words" autoCorrect={false} {...props} />
            {suggestions.length > 0 && (
                <Chips role="group" aria-label={t("expense.suggestions")}>
                    {suggestions.map(({ id, name }) => (
                        <Chip key={id} role="button" label={name} onPress={() => onChange(name)} />
                    ))}
                </Chips>
            )}
        </View>
    );
};
