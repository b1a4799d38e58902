import { t } from "@couple-expenses/translations";
import Slider from "@react-native-community/slider";
import type React from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { IconButton } from "../components/Button";
import { Column, Row } from "../components/Layout";
import { useNames } from "../hooks/store";
import { TOUCH_TARGET, useColors } from "../theme";
import { percentsOf } from "../wording";
import { percentField } from "./schemas";
import { TextField, type FieldProps } from "./TextField";

/** A's percent, to slide, step or type. B's is the remainder. */
export const PercentField = <Form extends FieldValues>(props: FieldProps<Form>): React.ReactElement => {
    const colors = useColors();
    const names = useNames();
    const { value, onChange } = useController(props).field;
    const shareA = percentField.safeParse(value).data;
    const shown = shareA ?? 50;
    const set = (percent: number): void => onChange(String(Math.round(percent)));
    return (
        <Column gap={0}>
            <TextField
                label={t("field.share", { name: names.A })}
                hint={
                    shareA === undefined
                        ? undefined
                        : t("field.shares", { nameA: names.A, nameB: names.B, ...percentsOf(shareA) })
                }
                inputMode="numeric"
                selectTextOnFocus
                {...props}
            />
            <Row gap={0}>
                <IconButton
                    icon="less"
                    label={t("field.lessFor", { name: names.A })}
                    disabled={shown === 0}
                    onPress={() => set(shown - 1)}
                />
                <Slider
                    aria-label={t("expense.split")}
                    aria-valuenow={shown}
                    minimumValue={0}
                    maximumValue={100}
                    step={1}
                    value={shown}
                    // The slider also reports a value that it was given, which must not replace what is being typed.
                    onValueChange={(percent) => percent !== shown && set(percent)}
                    minimumTrackTintColor={colors.personA}
                    maximumTrackTintColor={colors.personB}
                    thumbTintColor={colors.primary}
                    style={styles.slider}
                />
                <IconButton
                    icon="add"
                    label={t("field.moreFor", { name: names.A })}
                    disabled={shown === 100}
                    onPress={() => set(shown + 1)}
                />
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
