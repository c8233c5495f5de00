import Constants from "expo-constants";
import { z } from "zod";

import type { AppConfig } from "@/services/AppServices";

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ supportEmail: z.string().optional(), affiliateTag: z.string().optional() }).optional(),
});

/** Reads the values that app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return {
    appVersion: version,
    supportEmail: extra?.supportEmail ?? null,
    affiliateTag: extra?.affiliateTag ?? null,
  };
}
