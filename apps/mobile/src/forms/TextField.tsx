import { useId } from "react";
import type React from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { Text } from "../components/Text";
import { TOUCH_TARGET, useColors } from "../theme";

/** Names a text value of a form. */
export interface FieldProps<Form extends FieldValues, Value = string> {
    control: Control<Form, unknown, unknown>;
    name: FieldPathByValue<Form, Value>;
}

export interface InputProps extends Omit<TextInputProps, "value" | "onChangeText" | "error" | "label"> {
    label: string;
    hint?: string;
    /** A button at the end of the field. */
    trailing?: React.ReactNode;
}

export const TextField = <Form extends FieldValues>({
    control,
    name,
    label,
    hint,
    trailing,
    style,
    ...props
}: FieldProps<Form> & InputProps): React.ReactElement => {
    const colors = useColors();
    const messageId = useId();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const error = fieldState.error?.message;
    const message = error ?? hint;
    return (
        <View>
            <View>
                <TextInput
                    ref={ref}
                    mode="outlined"
                    label={label}
                    aria-label={label}
                    aria-invalid={error !== undefined}
                    aria-describedby={message === undefined ? undefined : messageId}
                    value={value}
                    onChangeText={onChange}
                    onBlur={onBlur}
                    error={error !== undefined}
                    autoComplete="off"
                    outlineStyle={styles.outline}
                    style={[{ backgroundColor: colors.surface }, style]}
                    contentStyle={trailing ? styles.besideButton : undefined}
                    {...props}
                />
                {trailing && <View style={styles.trailing}>{trailing}</View>}
            </View>
            {message !== undefined && (
                <Text
                    id={messageId}
                    kind="caption"
                    role={error ? "alert" : undefined}
                    color={error && colors.error}
                    style={styles.message}
                >
                    {message}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    outline: { borderRadius: 12 },
    besideButton: { paddingRight: TOUCH_TARGET },
    trailing: { position: "absolute", right: 2, bottom: 1 },
    message: { paddingHorizontal: 12, paddingTop: 4 },
});
