import type { Routes } from "@server/http/routes";

export const gridRoutes: Routes = async () => {};
