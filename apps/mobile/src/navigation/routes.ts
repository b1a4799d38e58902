import type { Criteria } from "@couple-expenses/core";
import type { PersonId } from "@couple-expenses/types";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** What the widget opens. */
export const HOME_LINK = "couple-expenses://home";

export type TabRoutes = { Home: undefined; History: undefined; Stats: undefined };

export type Routes = {
    Onboarding: undefined;
    Join: undefined;
    Tabs: NavigatorScreenParams<TabRoutes>;
    Explanation: undefined;
    Entries: { title: string; criteria: Criteria };
    EntryDetail: { id: string };
    SettleUp: undefined;
    Settlements: undefined;
    Statement: { id: string };
    LateChanges: undefined;
    Categories: undefined;
    Recurring: undefined;
    Settings: undefined;
    Account: undefined;
    ExpenseSheet: { editId?: string; copyId?: string };
    TransferSheet: { editId?: string; prefill?: { fromId: PersonId; amountCents: number } };
    CategorySheet: { editId?: string };
    RecurringSheet: { editId?: string };
    NamesSheet: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
