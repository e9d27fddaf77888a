import { randomUUID } from "expo-crypto";

import type { IdGenerator } from "../types/device";

export const idGenerator: IdGenerator = { createId: () => randomUUID() };
