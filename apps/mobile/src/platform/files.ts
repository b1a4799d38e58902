import type { FileExchange } from "@couple-expenses/types";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files: FileExchange = {
    share: async (name, json) => {
        // It stays in the cache, as the receiving app may read it after the sheet has closed.
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        file.write(json);
        await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },
    pick: async () => {
        // Any type: messengers and drives often pass a JSON file on as plain bytes.
        const { result: file } = await File.pickFileAsync();
        return file && { bytes: file.size, text: async () => new TextDecoder().decode(await file.bytes()) };
    },
};
