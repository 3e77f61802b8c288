export { healthRoutes } from "@server/health/routes";
