import { z } from "zod";

import type { LocalValueDefinition } from "@/data/local-values";

import { SORT_ORDERS, type SortOrder } from "./list-model";

export const SORT_PREFERENCE: LocalValueDefinition<SortOrder> = {
  id: "listSortOrder",
  schema: z.enum(SORT_ORDERS),
  defaultValue: "due_date",
};
