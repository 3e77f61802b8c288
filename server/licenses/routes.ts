import { AUTHORITY_URL, checkoutSchema } from "@/ocean/api/licenses";
import type { Routes } from "@server/http/routes";

export const licenseRoutes: Routes = async (app, { env }) => {
  const url = env.OCEAN_LICENSE_URL || AUTHORITY_URL;
  const { data: checkout } = checkoutSchema.safeParse({ url });
  if (!checkout) throw new Error(`OCEAN_LICENSE_URL must be an https:// address, not "${url}".`);

  app.get(
    "/checkout",
    { schema: { summary: "Where fishing licenses are sold", response: { 200: checkoutSchema } } },
    async () => checkout,
  );
};
