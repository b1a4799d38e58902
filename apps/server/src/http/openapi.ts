import { RECORD_TYPES, recordSchemas } from "@couple-expenses/types";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";
import { version } from "../../../../package.json";
import type { App } from "./types";

/** Makes `app.swagger()` describe the routes that are added afterwards. Only the generator of the file loads this. */
export const describeRoutes = async (app: App): Promise<void> => {
    const schemas = RECORD_TYPES.map((type) => [type, z.toJSONSchema(recordSchemas[type], { io: "input" })]);
    await app.register(swagger, {
        transform: jsonSchemaTransform,
        openapi: {
            openapi: "3.1.0",
            info: { title: "Couple Expenses", version },
            components: {
                securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
                schemas: Object.fromEntries(schemas),
            },
        },
    });
};
