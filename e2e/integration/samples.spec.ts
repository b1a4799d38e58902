import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { createHttpBackend } from "@couple-expenses/api";
import { createFakeBackend } from "@couple-expenses/api/fake";
import {
    allRecords,
    allRows,
    balanceOf,
    defaultCategoryIdFor,
    draftOf,
    instanceIdFor,
    lateChangesOf,
    ledgerOf,
    merchantIdFor,
    readExport,
    writeExport,
} from "@couple-expenses/core";
import { createAppStore, openStorage, saveExpense, selectLedger, selectMarkCount } from "@couple-expenses/redux";
import { memoryDevice, memoryStorage } from "@couple-expenses/testing";
import Sqlite from "better-sqlite3";
import { expect, it, onTestFinished } from "vitest";
import { lacksPostgres, PASSWORD, pullAll, scratchFolder, startPostgres, startServer } from "../support";

// The samples are what released versions wrote. They are never edited: a new format gets a new sample.

const sample = (name) => readFileSync(new URL(`../samples/${name}`, import.meta.url), "utf8");
const exported = JSON.parse(sample("export-1.json"));
const asExport = (ledger) => JSON.parse(writeExport(ledger, exported.exportedAt));

it("export 1 opens whole", async () => {
    const ledger = ledgerOf((await readExport({ bytes: 1, text: async () => sample("export-1.json") })).records);
    expect(asExport(ledger)).toEqual(exported);
    expect(balanceOf(ledger)).toMatchObject({ balanceCents: 33_500, carriedCents: -1500 });
    expect(lateChangesOf(ledger)).toHaveLength(1);
});

it("ids that both phones derive are still derived as they were", () => {
    const instance = exported.expenses.find(({ recurringId }) => recurringId !== null);
    const [merchant] = exported.merchants;
    expect([instanceIdFor(instance.recurringId, instance.date), merchantIdFor(merchant.normalizedName)]).toEqual([
        instance.id,
        merchant.id,
    ]);
    expect(exported.categories.map(({ name }) => defaultCategoryIdFor(name.toLowerCase()))).toEqual(
        exported.categories.map(({ id }) => id)
    );
});

it("phone storage 1 opens whole, with its queue, and each record is still found in its shard", async () => {
    const storage = memoryStorage(new Map(Object.entries(JSON.parse(sample("phone-storage-1.json")))));
    const store = createAppStore({ ...memoryDevice(createFakeBackend(), new Date("2027-03-18T13:00:00Z")), storage });
    await store.dispatch(openStorage());
    const ledger = selectLedger(store.getState());
    expect([
        allRecords(ledger).length,
        balanceOf(ledger).balanceCents,
        selectMarkCount(store.getState(), "pending"),
    ]).toEqual([22, 33_900, 1]);
    expect(asExport(ledger)).toEqual({ ...exported, expenses: expect.arrayContaining(exported.expenses) });
    expect(store.getState().device.profile).toMatchObject({
        meId: "A",
        locationEnabled: true,
        account: { email: "sample@example.org" },
    });

    const keys = await storage.keys();
    await Promise.all(allRows(ledger.expenses).map((expense) => store.dispatch(saveExpense(draftOf(ledger, expense)))));
    expect(await storage.keys()).toEqual(keys);
});

const ledgerServedFrom = async (settings) => {
    const server = await startServer(settings);
    try {
        const backend = createHttpBackend(server.url);
        const { token } = await backend.signIn({ email: "sample@example.org", password: PASSWORD });
        const { records } = await pullAll(backend, token);
        return [records.length, asExport(ledgerOf(records))];
    } finally {
        await server.stop();
    }
};

it("server database 1 opens whole in SQLite", async () => {
    const DATA_DIR = scratchFolder();
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    new Sqlite(join(DATA_DIR, "couple-expenses.sqlite")).exec(sample("server-database-1.sql")).close();
    expect(await ledgerServedFrom({ DATA_DIR })).toEqual([21, exported]);
});

it.skipIf(lacksPostgres())("server database 1 opens whole in PostgreSQL", async () => {
    const postgres = startPostgres();
    onTestFinished(postgres.stop);
    await postgres.query(sample("server-database-1.sql"));
    expect(await ledgerServedFrom({ DATABASE_URL: postgres.url })).toEqual([21, exported]);
});
