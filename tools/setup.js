// Installs and builds, each only if its inputs changed. Plain JavaScript, since it runs before anything is installed.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const NOT_INPUTS = /^(node_modules|dist|android|ios|\..*)$|\.spec\.tsx?$/;
const INSTALL_INPUTS = ["package.json", "pnpm-lock.yaml", "pnpm-workspace.yaml"];
const BUILD_INPUTS = [...INSTALL_INPUTS, "apps", "libs", "tools/build"];

// pnpm runs `prepare` after its own install, including the one below.
if (process.argv[2] === "prepare" && process.env.npm_config_user_agent?.startsWith("pnpm")) {
    process.exit(0);
}
process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const filesIn = (path) =>
    statSync(path).isDirectory()
        ? readdirSync(path)
              .filter((name) => !NOT_INPUTS.test(name))
              .sort()
              .flatMap((name) => filesIn(join(path, name)))
        : [path];

const fingerprint = (inputs) => {
    // A native module is built for one version of Node.
    const hash = createHash("sha256").update(process.versions.modules);
    for (const file of inputs.flatMap(filesIn)) {
        hash.update(file).update(readFileSync(file));
    }
    return hash.digest("hex");
};

const runIfChanged = (inputs, stampFile, notice, command) => {
    const stamp = fingerprint(inputs);
    if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) {
        return;
    }
    console.error(notice);
    // During `npm install --global` or `npm pack --dry-run`, these would send pnpm elsewhere, or stop it.
    const inherited = Object.entries(process.env).filter(
        ([name]) => !/^npm_config_(global|prefix|location|dry_run)$/i.test(name)
    );
    try {
        // To stderr, because `npm pack` prints its result on stdout.
        execSync(command, { stdio: ["ignore", 2, 2], env: Object.fromEntries(inherited) });
    } catch {
        console.error(`Failed: ${command}`);
        process.exit(1);
    }
    writeFileSync(stampFile, stamp);
};

const { packageManager } = JSON.parse(readFileSync("package.json", "utf8"));

runIfChanged(
    INSTALL_INPUTS,
    "node_modules/.installed",
    "Installing dependencies…",
    `npx --yes ${packageManager} install --frozen-lockfile --prod=false --config.confirmModulesPurge=false`
);
runIfChanged(BUILD_INPUTS, "dist/.built", "Building…", "node --import tsx tools/build/main.ts");
