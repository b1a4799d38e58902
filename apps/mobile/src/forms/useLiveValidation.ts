import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** For a form with no Save. It checks every field on each change, as one end of a range can put the other wrong. */
export const useLiveValidation = <Typed extends FieldValues, Values>({
    subscribe,
    trigger,
}: UseFormReturn<Typed, unknown, Values>): void =>
    useEffect(
        () => subscribe({ formState: { values: true }, callback: ({ type }) => type === "change" && void trigger() }),
        [subscribe, trigger]
    );
