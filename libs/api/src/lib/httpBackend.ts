import {
    ApiFailure,
    batchAnswerSchema,
    changeSchema,
    noAnswer,
    pageSchema,
    readChange,
    recordSchemas,
    refusalSchema,
    signedInSchema,
    type Backend,
    type TypedRecord,
    type UncheckedChange,
} from "@couple-expenses/types";
import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import * as z from "zod";

const TIMEOUT_MS = 30_000;

const recordAnswerSchema = changeSchema.pick({ record: true });
const noContentSchema = z.literal("");

/** Something other than our server answered: a hotel's sign-in page, say. It counts as no answer. */
const strangeAnswer = (): ApiFailure => new ApiFailure(null, "strange_answer", "The answer was not understood.");

const failureFrom = (error: unknown): ApiFailure => {
    if (!isAxiosError(error) || error.response === undefined) {
        return noAnswer();
    }
    const { status, data } = error.response;
    const { code, message } = refusalSchema.safeParse(data).data ?? { code: "http_error", message: `HTTP ${status}` };
    return new ApiFailure(status, code, message);
};

const checked = (change: UncheckedChange): TypedRecord => {
    const result = readChange(change);
    if ("error" in result) {
        throw strangeAnswer();
    }
    return result;
};

export const createHttpBackend = (address: string): Backend => {
    const http = create({ baseURL: address, timeout: TIMEOUT_MS });

    const call = async <Answer>(
        schema: z.ZodType<Answer>,
        token: string | null,
        request: AxiosRequestConfig
    ): Promise<Answer> => {
        const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
        const { data } = await http.request({ ...request, headers }).catch((error: unknown) => {
            throw failureFrom(error);
        });
        const answer = schema.safeParse(data);
        if (!answer.success) {
            throw strangeAnswer();
        }
        return answer.data;
    };

    return {
        signUp: (data) => call(signedInSchema, null, { method: "POST", url: "/auth/signup", data }),
        signIn: (data) => call(signedInSchema, null, { method: "POST", url: "/auth/signin", data }),
        signOut: async (token) => {
            await call(noContentSchema, token, { method: "POST", url: "/auth/signout", data: {} });
        },
        removeAccount: async (token, password) => {
            await call(noContentSchema, token, { method: "DELETE", url: "/account", data: { password } });
        },
        pull: async (token, since) => {
            const page = await call(pageSchema, token, { url: "/records", params: { since } });
            // A newer server may hold types of record that this version does not know.
            const known = page.records.filter(({ type }) => Object.hasOwn(recordSchemas, type));
            return { ...page, records: known.map(checked) };
        },
        put: async (token, { type, record: data }) => {
            const url = `/records/${type}/${data.id}`;
            return checked({ type, ...(await call(recordAnswerSchema, token, { method: "PUT", url, data })) });
        },
        push: async (token, records) => {
            const answer = await call(batchAnswerSchema, token, { method: "POST", url: "/records", data: { records } });
            if (answer.records.length !== records.length) {
                throw strangeAnswer();
            }
            return answer.records.map((result) => ("error" in result ? result : checked(result)));
        },
        createInstance: async (token, templateId, dueDate) => {
            const request = { method: "POST", url: `/recurring/${templateId}/${dueDate}`, data: {} };
            return (await call(z.object({ record: recordSchemas.expenses }), token, request)).record;
        },
    };
};
