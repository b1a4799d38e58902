import { nextId } from "@couple-expenses/testing";
import type { Browser } from "@playwright/test";
import { afterAll, afterEach, beforeAll, describe, expect } from "vitest";
import { lacksChromium, launchBrowser } from "./chromium";
import { Phone, type PhoneOptions } from "./phone";
import { startServer, type RunningServer } from "./server";

const NOON = "2027-03-10T12:00:00+01:00";

export interface World {
    url(): string;
    /** A new phone, on which the app has never run. Its clock starts at NOON. */
    open(options?: PhoneOptions): Promise<Phone>;
    /** Alex's phone after onboarding. */
    onboarded(options?: PhoneOptions): Promise<Phone>;
    /** Two phones that share a new account. */
    couple(options?: PhoneOptions): Promise<{ alex: Phone; sam: Phone; email: string }>;
}

/** Tests against the production build. Each also fails if the console is not clean, or if another host is called. */
export const browserSuite = (name: string, define: (world: World) => void): void =>
    void describe.skipIf(lacksChromium())(name, () => {
        let browser: Browser;
        let server: RunningServer;
        const phones: Phone[] = [];

        beforeAll(async () => {
            [browser, server] = await Promise.all([launchBrowser(), startServer()]);
        });
        afterAll(() => Promise.all([browser.close(), server.stop()]));
        afterEach(async () => {
            const used = phones.splice(0);
            await Promise.all(used.map(({ page }) => page.context().close()));
            expect(used.flatMap(({ complaints }) => complaints)).toEqual([]);
            expect(
                used.flatMap(({ requests }) => requests).filter((url) => new URL(url).origin !== server.url)
            ).toEqual([]);
        });

        const open: World["open"] = async (options) => {
            const phone = await Phone.open(browser, server.url, { now: NOON, ...options });
            phones.push(phone);
            return phone;
        };
        const onboarded: World["onboarded"] = async (options) => {
            const phone = await open(options);
            await phone.onboard();
            return phone;
        };
        define({
            url: () => server.url,
            open,
            onboarded,
            couple: async (options) => {
                const email = `${nextId()}@example.org`;
                const [alex, sam] = await Promise.all([onboarded(options), open(options)]);
                await alex.signUp(email);
                await sam.join(email);
                return { alex, sam, email };
            },
        });
    });
