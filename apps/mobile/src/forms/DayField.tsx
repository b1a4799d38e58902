import { earlierDay, laterDay, monthOf, TYPABLE_DAYS, type Month, type Period } from "@couple-expenses/core";
import { shortDay, t } from "@couple-expenses/translations";
import { useState } from "react";
import type React from "react";
import { useController, type FieldValues } from "react-hook-form";
import { IconButton } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { MonthCalendar } from "../components/MonthCalendar";
import { Text } from "../components/Text";
import { useToday } from "../hooks/store";
import { dayField } from "./schemas";
import { TextField, type FieldProps } from "./TextField";

interface Props {
    label: string;
    allowed?: Period;
    /** In the calendar, it says why some days cannot be picked. */
    hint?: string;
}

/** A date that can be typed, or picked from a calendar. */
export const DayField = <Form extends FieldValues>({
    allowed = TYPABLE_DAYS,
    ...props
}: FieldProps<Form> & Props): React.ReactElement => {
    const today = useToday();
    const { value, onChange } = useController({ control: props.control, name: props.name }).field;
    const [month, setMonth] = useState<Month | null>(null);
    const selected = dayField.safeParse(value).data ?? null;
    const open = (): void => setMonth(monthOf(earlierDay(laterDay(selected ?? today, allowed.from), allowed.to)));

    return (
        <>
            <TextField
                selectTextOnFocus
                autoCorrect={false}
                trailing={<IconButton icon="calendar" label={t("field.pickDate")} onPress={open} />}
                {...props}
            />
            {month !== null && (
                <Dialog title={props.label} onCancel={() => setMonth(null)}>
                    <MonthCalendar
                        month={month}
                        onMonthChange={setMonth}
                        allowed={allowed}
                        selected={selected}
                        onSelect={(day) => {
                            onChange(shortDay(day));
                            setMonth(null);
                        }}
                    />
                    {props.hint !== undefined && <Text kind="hint">{props.hint}</Text>}
                </Dialog>
            )}
        </>
    );
};
