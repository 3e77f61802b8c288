import type { Routes } from "@server/http/routes";

export const healthRoutes: Routes = async () => {};
