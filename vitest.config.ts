import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config";

const MINUTE = 60_000;

const project = (name: string, include: string[], minutes: number): TestProjectInlineConfiguration => ({
    test: { name, include, testTimeout: minutes * MINUTE, hookTimeout: minutes * MINUTE },
});

export default defineConfig({
    test: {
        projects: [
            project("unit", ["libs/*/src/**/*.spec.ts", "apps/server/src/**/*.spec.ts"], 2),
            project("integration", ["e2e/integration/*.spec.ts"], 5),
            project("browser", ["e2e/browser/*.spec.ts"], 5),
            project("release", ["e2e/release/*.spec.ts"], 20),
        ],
    },
});
