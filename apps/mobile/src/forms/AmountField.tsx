import { t } from "@couple-expenses/translations";
import type React from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { TextField, type FieldProps, type InputProps } from "./TextField";

export const AmountField = <Form extends FieldValues>(
    props: FieldProps<Form> & Partial<InputProps>
): React.ReactElement => (
    <TextField
        label={t("field.amount")}
        inputMode="decimal"
        placeholder="€"
        selectTextOnFocus
        style={styles.amount}
        {...props}
    />
);

const styles = StyleSheet.create({ amount: { fontSize: 22 } });
