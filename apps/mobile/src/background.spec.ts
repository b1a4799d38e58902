import { createFakeBackend } from "@couple-expenses/api/fake";
import {
    enterAccount,
    leaveAccount,
    openStorage,
    restoreLedger,
    switchNotifications,
    syncNow,
    uploadLocalData,
} from "@couple-expenses/redux";
import { anExpense, couple } from "@couple-expenses/testing";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { requestPermissionsAsync, scheduleNotificationAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { registerBackgroundWork } from "./background";
import { store } from "./store";

const mockBackend = createFakeBackend();
jest.mock("@couple-expenses/api", () => ({
    ...jest.requireActual("@couple-expenses/api"),
    createHttpBackend: () => mockBackend,
}));

it("syncs with no screen while signed in, and notifies of the partner's expense", async () => {
    registerBackgroundWork();
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await store.dispatch(openStorage());
    await store.dispatch(restoreLedger(couple(), "B"));
    await store.dispatch(switchNotifications(true));
    expect(registerTaskAsync).not.toHaveBeenCalled();
    const candidate = await store.dispatch(
        enterAccount("signUp", "https://example.org", { email: "us@example.org", password: "long enough" })
    );
    await store.dispatch(uploadLocalData(candidate));
    await store.dispatch(syncNow());
    expect(registerTaskAsync).toHaveBeenCalledWith("sync", { minimumInterval: 15 });

    await mockBackend.put(candidate.token, anExpense());
    const [, runTask] = defineTask.mock.calls[0];
    expect(await runTask()).toBe(1);
    expect(scheduleNotificationAsync.mock.calls).toMatchObject([
        [{ content: { title: "Alex added an expense", body: "€40.00 · Groceries" } }],
    ]);

    unregisterTaskAsync.mockClear();
    await store.dispatch(leaveAccount());
    expect(unregisterTaskAsync).toHaveBeenCalledWith("sync");
});
