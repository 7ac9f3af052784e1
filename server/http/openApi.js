// The API's reference, generated from the routes' own schemas.
import { createRequire } from "node:module";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

const { version } = createRequire(import.meta.url)("../../package.json");

const ERRORS = {
  422: z
    .object({ field: z.string(), message: z.string(), choices: z.array(z.string()).optional() })
    .describe("A field is wrong"),
  default: z.object({ message: z.string() }).describe("Any other refusal or failure"),
};

// A route whose body is checked further in can name a fuller schema as `config.documentedBody`.
function describeRoute({ schema = {}, url, route, ...rest }) {
  const { documentedBody, withoutSession } = route.config ?? {};
  const described = {
    tags: [url.split("/")[2]],
    ...(withoutSession && { security: [] }),
    ...schema,
    ...(documentedBody && { body: documentedBody }),
    response: { ...(schema.response ?? { 200: z.unknown() }), ...ERRORS },
  };
  return jsonSchemaTransform({ ...rest, schema: described, url, route });
}

export async function describeApi(app) {
  await app.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Habit Based Budgeting", version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
      security: [{ bearer: [] }],
    },
  });
  // Response schemas only describe: checking 4,000 records on their way out would slow every sync.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.get(
    "/openapi.json",
    { config: { withoutSession: true }, schema: { summary: "This reference" } },
    async () => app.swagger(),
  );
}
