import type { Routes } from "@server/http/routes";

export const licenseRoutes: Routes = async () => {};
