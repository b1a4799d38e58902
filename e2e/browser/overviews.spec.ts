import { allRecords } from "@couple-expenses/core";
import { aTemplate, couple, seededLedger } from "@couple-expenses/testing";
import { it } from "vitest";
import { expect, showcase, SHOWCASE_NOW } from "../support";
import { browserSuite } from "../support/suite";

const SHOP = { latitude: 48.137, longitude: 11.575 };

browserSuite("finding and summing up", ({ open, onboarded }) => {
    const withShowcase = async (tab, extras) => {
        const phone = await open({ now: SHOWCASE_NOW });
        await phone.restore(showcase({ A: "Alex", B: "Sam" }, extras));
        await phone.tab(tab);
        return phone;
    };

    it("searches on all criteria together, and clears them in one tap", async () => {
        const phone = await withShowcase("History");
        await phone.type({ "Search merchant or note": "MULLER" });
        await expect(phone.text("6 results · €357.50 spent")).toBeVisible();
        await phone.type({ "Search merchant or note": "er" });
        await phone.tap("Filters");
        await phone.option("Expenses").click();
        await phone.option("Sam").click();
        await phone.page.getByRole("checkbox", { name: "Groceries" }).click();
        await phone.page.getByRole("checkbox", { name: "Leisure" }).click();
        await phone.type({
            "Amount from": "100",
            "Amount to": "99",
            "From date": "2027-02-01",
            "To date": "3 March 2027",
        });
        await expect(phone.page.getByRole("alert")).toHaveText("This is below the lowest amount");
        await phone.type({ "Amount to": "140,00" });
        await expect(phone.text("2 results · €241.24 spent")).toBeVisible();
        await phone.tap("Clear");
        await expect(phone.field("Amount from")).toHaveValue("");
        await expect(phone.button("Settled up to 28 February")).toBeVisible();
    });

    it("shows each day's total in the calendar, without transfers, and a tap filters the list", async () => {
        const phone = await withShowcase("History");
        await phone.option("Calendar").click();
        await phone.tap("13 €72.20");
        await expect(phone.rows).toHaveText([/^Harbour Cinema/]);
        await phone.tap("Previous month", "28 February 2027");
        await expect(phone.rows).toHaveText([/^Settling transfer/]);
    });

    it("lists possible duplicates, to dismiss or to delete one", async () => {
        const twice = (fields) => ["2027-03-14", "2027-03-17"].map((date) => ({ ...fields, date }));
        const phone = await withShowcase("History", [
            ...twice({ amountCents: 111, merchantName: "Kiosk" }),
            ...twice({ amountCents: 222, merchantName: "Florist" }),
        ]);
        await phone.option("Possible duplicates (2)").click();
        await phone.tap("Delete Kiosk, 17 Mar 2027", "Delete");
        await expect(phone.page.getByTestId("duplicate-pair")).toHaveCount(1);
        await phone.tap("Dismiss");
        await expect(phone.text("No possible duplicates")).toBeVisible();
        await phone.page.reload();
        await phone.tab("History");
        await phone.page.clock.runFor(5000);
        await expect(phone.option("Possible duplicates")).toBeVisible();
    });

    it("gives statistics for each period, and a month's table from the trend", async () => {
        const phone = await withShowcase("Stats");
        const people = phone.page.getByTestId("by-person");
        await expect(people).toContainText(/€1,698.67.*AlexPaid€1,249.00Share€967.34SamPaid€449.67Share€731.33/);
        await expect(phone.page.getByTestId("by-category").getByRole("button")).toHaveText([
            "Rent€1,180.0070%",
            "Groceries€304.7718%",
            "Utilities€141.708%",
            "Leisure€72.204%",
        ]);
        await phone.option("Last month").click();
        await expect(people).toContainText("€1,841.67");
        await phone.option("Custom range").click();
        await phone.type({ "From date": "1 Mar 2027", "To date": "1 Mar 2027" });
        await expect(people).toContainText("€1,180.00");
        await phone.type({ "From date": "2 Mar 2027", "To date": "2 Mar 2027" });
        await expect(phone.text("No spending in this period")).toBeVisible();
        await phone.tap("Feb 2027: €1,841.67");
        await expect(phone.page.getByTestId("month-figures")).toContainText("Rent€1,180.0064%");
    });

    it("draws only the rows of History that are in view", async () => {
        const phone = await open();
        await phone.restore(allRecords(seededLedger(3000, 1, "2027-03-10")));
        await phone.tab("History");
        const top = await phone.rows.first().textContent();
        await phone.rows.first().hover();
        for (let turn = 0; turn < 15; turn++) {
            await phone.page.mouse.wheel(0, 2000);
            await phone.page.waitForTimeout(150);
        }
        await expect(phone.rows.last()).not.toHaveText(top);
        await expect.poll(() => phone.rows.count()).toBeLessThan(100);
    });

    it("creates, changes, pauses and deletes a recurring expense", async () => {
        const phone = await onboarded();
        await phone.tap("Settings", "Recurring", "Add recurring expense");
        await phone.type({ Amount: "900", Merchant: "Landlord", "Start date": "31 Jan 2027" });
        await phone.option("Rent").click();
        await expect(phone.text("Saving adds 2 expenses")).toBeVisible();
        await phone.save();
        await expect(phone.button(/^Landlord/)).toContainText("Next due 31 March");
        await phone.tap(/^Landlord/);
        await phone.type({ Amount: "950" });
        await phone.save();
        await phone.setClock("2027-03-31T08:00:00+02:00");
        await expect(phone.button(/^Landlord/)).toContainText("Next due 30 April");
        await phone.tap(/^Landlord/);
        await phone.page.getByRole("switch", { name: "Active" }).click();
        await phone.save();
        await expect(phone.button(/^Landlord/)).toContainText("Paused");
        await phone.tap(/^Landlord/, "Delete", "Delete", "Back", "Back");
        await expect(phone.rows).toHaveText([/€950.00.*31 Mar/, /€900.00.*28 Feb/, /€900.00.*31 Jan/]);
        await phone.rows.first().click();
        await expect(phone.text("Monthly: Landlord (deleted)")).toBeVisible();
    });

    it("catches up 24 at a time, but fully before Settle up shows its figure", async () => {
        const phone = await open();
        await phone.restore([...couple(), aTemplate({ amountCents: 200, startDate: "2022-04-01" })]);
        await expect(phone.sentence).toHaveText("Sam owes Alex €24.00");
        await phone.tap("Settle up");
        await expect(phone.text(/Sam pays Alex/)).toHaveText("Sam pays Alex €60.00");
    });

    it("recognises a merchant by location only after opting in, and never overwrites or waits", async () => {
        const phone = await onboarded({ geolocation: SHOP, permissions: ["geolocation"] });
        const saveLocation = phone.page.getByRole("switch", { name: "Save location" });
        await phone.tap("Add expense");
        await expect(saveLocation).toHaveCount(0);
        await phone.tap("Close", "Settings");
        await phone.page.getByRole("switch", { name: "Location" }).click();
        await expect(phone.page.getByRole("switch", { name: "Location" })).toBeChecked();
        await phone.tap("Back");
        await phone.typeExpense({ amount: "5", merchant: "Bakery" });
        await expect(saveLocation).toBeChecked();
        await phone.save();

        await phone.page.context().setGeolocation({ ...SHOP, latitude: SHOP.latitude + 0.0005 });
        await phone.tap("Add expense");
        await expect(phone.field("Merchant")).toHaveValue("Bakery");
        await phone.tap("Close");

        await phone.page.evaluate(
            () => void (navigator.geolocation.getCurrentPosition = (answer) => (window.answer = answer))
        );
        await phone.typeExpense({ amount: "6", merchant: "Kiosk" });
        await phone.page.evaluate((coords) => window.answer({ coords }), SHOP);
        await expect(phone.field("Merchant")).toHaveValue("Kiosk");
        await phone.save();
        await phone.addExpense({ amount: "7" });
        await expect(phone.rows).toHaveText([/^Groceries/, /^Kiosk/, /^Bakery/]);
    });

    it.each(["Location", "Notifications"])("puts %s back off if the permission is denied", async (name) => {
        const phone = await onboarded({ permissions: [] });
        await phone.tap("Settings");
        await phone.page.getByRole("switch", { name }).click();
        await phone.tap("Enable in system settings");
        await expect(phone.text("browser’s settings")).toBeVisible();
        await expect(phone.page.getByRole("switch", { name })).not.toBeChecked();
    });
});
