import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { attempt } from "./attempt.js";

export const haptics = { tap: () => attempt(() => impactAsync(ImpactFeedbackStyle.Soft)) };
