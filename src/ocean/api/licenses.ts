import { z } from "zod";

/** INCOPESCA's home page. The address of its checkout is unconfirmed, so operators set that. */
export const AUTHORITY_URL = "https://www.incopesca.go.cr/";

export const checkoutSchema = z.object({ url: z.url({ protocol: /^https$/, normalize: true }) });
