import type { FastifyRequest } from "fastify";
import { authenticate } from "../application/accounts";
import type { Database } from "../database/tables";

export const NEEDS_TOKEN = { security: [{ bearer: [] }] };

export const tokenOf = (request: FastifyRequest): string =>
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

/** An onRequest hook, so that a stranger's body is never read. */
export const requireToken =
    (database: Database) =>
    async (request: FastifyRequest): Promise<void> => {
        request.accountId = await authenticate(database, tokenOf(request));
    };
