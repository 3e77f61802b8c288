export { gridRoutes } from "@server/areas/routes";
