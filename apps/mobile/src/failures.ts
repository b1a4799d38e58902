import { RuleBroken, UnreadableExport } from "@couple-expenses/core";
import { StorageFailure } from "@couple-expenses/redux";
import { t } from "@couple-expenses/translations";
import { ApiFailure } from "@couple-expenses/types";

/** A failure whose message is already worded for the user. */
export class Explained extends Error {}

const describeApiFailure = ({ code, status, message, isTransient }: ApiFailure): string => {
    if (code === "strange_answer" || (code === "http_error" && !isTransient)) {
        return t("account.notOurServer");
    }
    return status === null || code === "http_error" ? t("account.unreachable") : message;
};

export const describeFailure = (error: unknown): string => {
    if (error instanceof Explained) {
        return error.message;
    }
    if (error instanceof RuleBroken) {
        return t(`failure.rule.${error.rule}`);
    }
    if (error instanceof StorageFailure) {
        return t(`failure.storage.${error.reason}`);
    }
    if (error instanceof UnreadableExport) {
        return t(`restore.${error.problem.cause}`, { detail: "", version: 0, ...error.problem });
    }
    return error instanceof ApiFailure ? describeApiFailure(error) : t("failure.unexpected");
};
