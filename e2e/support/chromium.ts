import { chromium, type Browser } from "@playwright/test";
import { findProgram, isMissing } from "./programs";

const executablePath =
    process.env.CHROMIUM_PATH ??
    findProgram(
        ["chromium", "chromium-browser", "google-chrome", "Google Chrome"],
        ["/Applications/Google Chrome.app/Contents/MacOS"]
    );

export const lacksChromium = (): boolean =>
    isMissing(
        executablePath,
        "Browser tests need Chromium: install it (apt-get install chromium), or set CHROMIUM_PATH."
    );

export const launchBrowser = (): Promise<Browser> =>
    chromium.launch({ executablePath, args: ["--disable-quic", "--enable-precise-memory-info"] });
