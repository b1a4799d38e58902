import {
    batchAnswerSchema,
    batchSchema,
    changeSchema,
    daySchema,
    idSchema,
    pageSchema,
    readChange,
    recordTypeSchema,
    refusal,
    refusalSchema,
} from "@couple-expenses/types";
import * as z from "zod";
import { ensureInstance, readPage, writeRecord, writeRecords } from "../application/records";
import type { Database } from "../database/tables";
import { NEEDS_TOKEN, requireToken } from "./bearer";
import type { App } from "./types";

const oneRecord = { 200: changeSchema.pick({ record: true }), "4xx": refusalSchema };

export const addRecordRoutes = (app: App, database: Database): void => {
    const onRequest = requireToken(database);

    app.get(
        "/records",
        {
            onRequest,
            schema: {
                ...NEEDS_TOKEN,
                summary: "A page of the records that changed after `since`, deleted ones included",
                querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
                response: { 200: pageSchema, "4xx": refusalSchema },
            },
        },
        async ({ accountId, query }, reply) => {
            const json = await readPage(database, accountId, query.since);
            // Fastify sends text as it is, past the schema's serializer.
            return reply.type("application/json").send(json as never);
        }
    );

    app.put(
        "/records/:type/:id",
        {
            onRequest,
            schema: {
                ...NEEDS_TOKEN,
                summary: "Store one record, unless a later one is stored; answers with the winner",
                params: z.object({ type: recordTypeSchema, id: z.string() }),
                body: z.looseObject({}).describe("The record, in the schema that is named after its type"),
                response: oneRecord,
            },
        },
        async ({ accountId, params, body }) => {
            const change = readChange({ type: params.type, record: body });
            if ("error" in change) {
                throw refusal("invalid_record", change.error.message);
            }
            if (change.record.id !== params.id) {
                throw refusal("invalid_record", "id: must be the id in the address");
            }
            return { record: (await writeRecord(database, accountId, change)).record };
        }
    );

    app.post(
        "/records",
        {
            onRequest,
            schema: {
                ...NEEDS_TOKEN,
                summary: "Store a batch; answers with each record's winner or refusal, in order",
                body: batchSchema,
                response: { 200: batchAnswerSchema, "4xx": refusalSchema },
            },
        },
        async ({ accountId, body }) => ({
            records: await writeRecords(database, accountId, body.records.map(readChange)),
        })
    );

    app.post(
        "/recurring/:templateId/:dueDate",
        {
            onRequest,
            schema: {
                ...NEEDS_TOKEN,
                summary: "Create a template's expense for that date, or return the one that exists",
                params: z.object({ templateId: idSchema, dueDate: daySchema }),
                response: oneRecord,
            },
        },
        async ({ accountId, params }) => ({
            record: await ensureInstance(database, accountId, params.templateId, params.dueDate),
        })
    );
};
