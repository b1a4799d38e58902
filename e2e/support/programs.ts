import { existsSync, mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

export const scratchFolder = (): string => mkdtempSync(join(tmpdir(), "couple-expenses-"));

export const findProgram = (names: readonly string[], firstFolders: readonly string[] = []): string | undefined =>
    [...firstFolders, ...(process.env.PATH ?? "").split(delimiter)]
        .flatMap((folder) => names.map((name) => join(folder, name)))
        .find((path) => existsSync(path));

/** Whether to skip a suite for want of a program. In CI nothing is skipped: the suite fails. */
export const isMissing = (program: string | undefined, advice: string): boolean => {
    if (program === undefined && process.env.CI === "true") {
        throw new Error(advice);
    }
    if (program === undefined) {
        process.stderr.write(`Skipped. ${advice}\n`);
    }
    return program === undefined;
};
