import type { FastifyInstance } from "fastify";
import { favouriteRoutes } from "../alerts/favourite-routes";
import { alertRoutes } from "../alerts/routes";
import { Catalogue } from "./catalogue";
import { operatorRoutes } from "./operator-routes";
import { instrumentRoutes } from "./routes";

export async function marketFeature(app: FastifyInstance): Promise<void> {
  const catalogue = new Catalogue(app.context);
  instrumentRoutes(app, catalogue);
  favouriteRoutes(app, catalogue);
  alertRoutes(app);
  await operatorRoutes(app, catalogue);
}
