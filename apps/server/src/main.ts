#!/usr/bin/env node
import { readFileSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { version } from "../../../package.json";
import { openDatabase } from "./database/connection";
import { buildApp } from "./http/app";
import { describeSettings, readSettings } from "./settings";

const HELP = `Usage: couple-expenses [--help] [--version]

Serves the Couple Expenses web app, and syncs a couple's phones.

Settings, from the environment:
${describeSettings()}`;

const serve = async (): Promise<void> => {
    const settings = readSettings(process.env);
    const { HOST, PORT, TLS_CERT, TLS_KEY } = settings;
    const tls = TLS_CERT && TLS_KEY ? { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } : undefined;
    const database = await openDatabase(settings);
    const app = await buildApp({
        database,
        tls,
        allowSignup: settings.ALLOW_SIGNUP,
        trustProxy: settings.TRUST_PROXY,
        webRoot: fileURLToPath(new URL("web", import.meta.url)),
    });
    app.addHook("onClose", () => database.destroy());
    await app.listen({ host: HOST, port: PORT });
    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.once(signal, () => void app.close());
    }
    const { port } = app.server.address() as AddressInfo;
    console.log(`Couple Expenses is at ${tls ? "https" : "http"}://${HOST.includes(":") ? `[${HOST}]` : HOST}:${port}`);
};

try {
    const { values } = parseArgs({ options: { help: { type: "boolean", short: "h" }, version: { type: "boolean" } } });
    if (values.help || values.version) {
        console.log(values.help ? HELP : version);
    } else {
        await serve();
    }
} catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`couple-expenses: ${message || code}\nRun with --help for the settings.`);
    process.exit(1);
}
