import type { Routes } from "@server/http/routes";

export const tideRoutes: Routes = async () => {};
