import { endsBefore, type Schedule } from "@couple-expenses/core";
import { longDay, t } from "@couple-expenses/translations";
import type { Day } from "@couple-expenses/types";

export const nextDueText = (template: Schedule & { active: boolean; nextDue: Day }, today: Day): string => {
    if (!template.active) {
        return t("recurring.paused");
    }
    return endsBefore(template, template.nextDue)
        ? t("recurring.ended")
        : t("recurring.next", { day: longDay(template.nextDue, today) });
};
