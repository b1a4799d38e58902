import { ApiFailure, refusal } from "@couple-expenses/types";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const failureFor = (error: FastifyError, request: FastifyRequest): ApiFailure => {
    if (error instanceof ApiFailure) {
        return error;
    }
    const { statusCode = 500 } = error;
    if (statusCode === 413) {
        return refusal("too_large");
    }
    if (statusCode < 500) {
        return new ApiFailure(statusCode, "invalid_request", error.message);
    }
    // Not the error object: a database error's details can quote the row.
    console.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
    return refusal("server_error");
};

export const sendError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const { status, code, message } = failureFor(error, request);
    void reply.code(status ?? 500).send({ code, message });
};
