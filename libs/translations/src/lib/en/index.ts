import { account } from "./account";
import { common } from "./common";
import { entries } from "./entries";
import { overviews } from "./overviews";
import { settling } from "./settling";
import { setup } from "./setup";

export const en = { ...common, ...entries, ...settling, ...overviews, ...setup, ...account };
