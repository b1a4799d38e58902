import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from "kysely";
import { Pool, types } from "pg";
import type { Settings } from "../settings";
import { applyRevisions } from "./revisions";
import type { Database, Tables } from "./tables";

const sqliteDialect = (folder: string): Dialect => {
    const file = join(folder, "couple-expenses.sqlite");
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // Created here so that only its owner can read it; SQLite gives its journal the same mode.
    writeFileSync(file, "", { flag: "a", mode: 0o600 });
    const database = new Sqlite(file);
    database.pragma("journal_mode = WAL");
    // A commit returns only once it is on disk. The second pragma is for macOS, whose plain fsync does not flush.
    database.pragma("synchronous = FULL");
    database.pragma("fullfsync = ON");
    // A deleted account leaves nothing behind in free pages.
    database.pragma("secure_delete = ON");
    return new SqliteDialect({ database });
};

const postgresDialect = (connectionString: string): Dialect => {
    // Our bigints are ms and bytes, well within a number.
    types.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
    // A lost connection fails its query, and the pool opens another. Unheard, the event would end the process.
    pool.on("connect", (client) => client.on("error", () => {}));
    pool.on("error", ({ message }) => console.error(`Lost a database connection: ${message}`));
    return new PostgresDialect({ pool });
};

export const openDatabase = async (settings: Pick<Settings, "DATA_DIR" | "DATABASE_URL">): Promise<Database> => {
    const url = settings.DATABASE_URL;
    const database = new Kysely<Tables>({ dialect: url ? postgresDialect(url) : sqliteDialect(settings.DATA_DIR) });
    try {
        await applyRevisions(database, url && "select pg_advisory_xact_lock(hashtext('couple-expenses'))");
        return database;
    } catch (error) {
        await database.destroy();
        throw error;
    }
};
