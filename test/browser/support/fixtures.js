import { test as base, expect } from "@playwright/test";

import { parentAt } from "../../../scripts/preview/parent.js";
import { phoneAround } from "./phone.js";

export { expect };

/** A Thursday morning. */
export const MORNING = new Date("2027-01-07T09:00:00Z");

// Software WebGL says this of any canvas.
const DRIVER_REMARK = /GL Driver Message/;

export const test = base.extend({
  parent: ({ page }, provide) => provide(parentAt(page)),
  phone: ({ page }, provide) => provide(phoneAround(page)),

  /** Every test fails on an error or warning in the console, or a request for another host. */
  complaints: [
    async ({ context, baseURL }, provide) => {
      const complaints = [];
      context.on("weberror", (thrown) => complaints.push(thrown.error().stack));
      context.on("console", (message) => {
        const serious = ["error", "warning"].includes(message.type());
        if (serious && !DRIVER_REMARK.test(message.text())) complaints.push(message.text());
      });
      context.on("request", (request) => {
        const { origin, protocol, href } = new URL(request.url());
        if (origin !== baseURL && protocol !== "data:") complaints.push(`Requested ${href}`);
      });
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});

/** For `beforeEach`: a fresh install at MORNING, set up for Mila with a goal of 10 minutes. */
export async function onboarded({ page, parent }) {
  await page.clock.install({ time: MORNING });
  await page.goto("/");
  await parent.onboard();
}
