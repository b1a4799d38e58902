import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const MOBILE = join(ROOT, "apps/mobile");

/** Runs Expo's command line, with no call to its servers. */
export const expo = (args: readonly string[], cwd = MOBILE): void => {
    execFileSync(process.execPath, [createRequire(join(MOBILE, "package.json")).resolve("expo/bin/cli"), ...args], {
        cwd,
        stdio: ["ignore", "inherit", "inherit"],
        env: { ...process.env, NODE_ENV: "production", CI: "true", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
};
