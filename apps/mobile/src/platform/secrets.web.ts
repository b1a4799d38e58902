import type { SecretStore } from "@couple-expenses/types";

const KEY = "couple-expenses/session";

export const secrets: SecretStore = {
    read: async () => localStorage.getItem(KEY),
    write: async (secret) => localStorage.setItem(KEY, secret),
    clear: async () => localStorage.removeItem(KEY),
};
