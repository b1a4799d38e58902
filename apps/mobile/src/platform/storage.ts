import type { KeyValueStore } from "@couple-expenses/types";
import AsyncStorage from "@react-native-async-storage/async-storage";

const read: KeyValueStore["read"] = async (keys) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined);

// The app, its background task and the widget share one JavaScript runtime, so a queue is lock enough.
let lastUpdate: Promise<unknown> = Promise.resolve();

export const storage: KeyValueStore = {
    read,
    keys: async () => [...(await AsyncStorage.getAllKeys())],
    update: (keys, change) => {
        const update = lastUpdate.then(async () => {
            // Not multiSet: on iOS that goes on past a failure, and writes small values last.
            for (const [key, value] of change(await read(keys))) {
                await AsyncStorage.setItem(key, value);
            }
            return undefined;
        });
        lastUpdate = update.catch(() => {});
        return update;
    },
    remove: async (keys) => {
        if (keys.length > 0) {
            await AsyncStorage.multiRemove(keys);
        }
    },
    watch: () => () => {},
};
