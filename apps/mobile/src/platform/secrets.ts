import type { SecretStore } from "@couple-expenses/types";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "session";
// The background sync runs while the phone is locked, and the token must stay out of backups.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
    read: () => getItemAsync(KEY, OPTIONS),
    write: (secret) => setItemAsync(KEY, secret, OPTIONS),
    clear: () => deleteItemAsync(KEY, OPTIONS),
};
