import { t } from "@couple-expenses/translations";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type * as z from "zod";
import { useAsk } from "../components/Dialog";
import { useHideToast } from "../components/Toast";
import { useAction } from "../hooks/useAction";
import { newId } from "../platform/system";

/** Work that ends the form. Resolving to false means that the user backed out, and keeps it open. */
type Finishing = Promise<boolean | void>;

interface SheetForm<Typed extends FieldValues, Values> extends UseFormReturn<Typed, unknown, Values> {
    failure: string | null;
    /** Validates, saves, then closes. */
    submit(save: (values: Values) => Finishing): void;
    finish(work: () => Finishing): void;
}

/** A new record's id is fixed when its form opens, so however often it is saved there is one record. */
export const useRecordId = (editId: string | undefined): string => useState(() => editId ?? newId())[0];

/** A form that closes only once it is stored, and asks before what was typed is lost. */
export const useSheetForm = <Typed extends FieldValues, Values extends FieldValues>(
    schema: z.ZodType<Values, Typed>,
    initial: Typed
): SheetForm<Typed, Values> => {
    const navigation = useNavigation();
    const ask = useAsk();
    const hideToast = useHideToast();
    const { run, failure } = useAction();
    const [defaultValues] = useState(initial as DefaultValues<Typed>);
    const form = useForm<Typed, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
    const isFinished = useRef(false);

    useEffect(hideToast, [hideToast]);

    usePreventRemove(form.formState.isDirty, async ({ data }) => {
        const mayLeave =
            isFinished.current ||
            (await ask({
                title: t("discard.title"),
                body: t("discard.body"),
                cancelLabel: t("discard.keep"),
                answers: [{ label: t("discard.discard"), value: true, destructive: true }],
            }));
        if (mayLeave) {
            navigation.dispatch(data.action);
        }
    });

    const closeAfter = async (work: () => Finishing): Promise<void> => {
        if (!isFinished.current && (await work()) !== false) {
            isFinished.current = true;
            navigation.goBack();
        }
    };

    return {
        ...form,
        failure,
        submit: (save) => run(form.handleSubmit((values) => closeAfter(() => save(values)))),
        finish: (work) => run(() => closeAfter(work)),
    };
};
