import { createHash, randomBytes, randomUUID } from "node:crypto";
import { refusal, type Credentials, type SignedIn } from "@couple-expenses/types";
import {
    deleteToken,
    eraseAccount,
    findAccount,
    findTokenOwner,
    insertAccount,
    insertToken,
} from "../database/accounts";
import type { Database } from "../database/tables";
import { hashPassword, matchesPassword } from "./passwords";

const hashToken = (token: string): string => createHash("sha256").update(token).digest("hex");

const openSession = async (database: Database, accountId: string): Promise<SignedIn> => {
    const token = randomBytes(32).toString("base64url");
    await insertToken(database, hashToken(token), accountId);
    return { token, accountId };
};

export const signUp = async (database: Database, { email, password }: Credentials): Promise<SignedIn> => {
    const id = randomUUID();
    const account = { id, email, password_hash: await hashPassword(password), last_change: 0, stored_bytes: 0 };
    if (!(await insertAccount(database, account))) {
        throw refusal("email_taken");
    }
    return openSession(database, id);
};

export const signIn = async (database: Database, { email, password }: Credentials): Promise<SignedIn> => {
    const account = await findAccount(database, "email", email);
    if (!(await matchesPassword(password, account?.password_hash)) || account === undefined) {
        throw refusal("wrong_credentials");
    }
    return openSession(database, account.id);
};

export const signOut = (database: Database, token: string): Promise<void> => deleteToken(database, hashToken(token));

/** The id of the account that the token belongs to. */
export const authenticate = async (database: Database, token: string): Promise<string> => {
    const accountId = await findTokenOwner(database, hashToken(token));
    if (accountId === undefined) {
        throw refusal("not_signed_in");
    }
    return accountId;
};

export const removeAccount = async (database: Database, accountId: string, password: string): Promise<void> => {
    const account = await findAccount(database, "id", accountId);
    if (!(await matchesPassword(password, account?.password_hash))) {
        throw refusal("wrong_password");
    }
    await eraseAccount(database, accountId);
};
