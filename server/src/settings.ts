import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const mailFromSchema = z
  .string()
  .transform((header) => parseAddresses(header, { flatten: true })[0])
  .pipe(z.object({ name: z.string(), address: z.email() }));

export const storageSettingsSchema = z.object({
  DATABASE_PATH: z.string().default('sobra.sqlite'),
});

export const serverSettingsSchema = storageSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: mailFromSchema,
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DELETION_LOG_PATH: z.string().optional(),
  RATES_SOURCE: z.string().optional(),
  TRUSTED_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  OPERATOR_NAME: z.string().default('Sobra'),
  CONTACT_EMAIL: z.email().optional(),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Throws an error that names each invalid variable, never its value. An empty value is unset. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join('\n'));
}
