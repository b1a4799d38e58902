import { foldText, type Names } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import { LIMITS } from "@couple-expenses/types";
import type React from "react";
import type { Control } from "react-hook-form";
import * as z from "zod";
import { nameField } from "./schemas";
import { TextField } from "./TextField";

export const namesSchema = z
    .object({ A: nameField(LIMITS.personName), B: nameField(LIMITS.personName) })
    .refine(({ A, B }) => foldText(A) !== foldText(B), { path: ["B"], message: t("onboarding.sameNames") });

interface Props {
    control: Control<Names, unknown, Names>;
    onSubmit: () => void;
}

export const NameFields: React.FC<Props> = ({ control, onSubmit }) => (
    <>
        <TextField control={control} name="A" label={t("onboarding.firstName")} autoCapitalize="words" />
        <TextField
            control={control}
            name="B"
            label={t("onboarding.secondName")}
            autoCapitalize="words"
            onSubmitEditing={onSubmit}
        />
    </>
);
