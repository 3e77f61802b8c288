import type { Routes } from "@server/http/routes";

export const contentRoutes: Routes = async () => {};
