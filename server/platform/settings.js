import path from 'node:path';
import { pathToFileURL } from 'node:url';
import * as z from 'zod/mini';
import { wholeNumber } from '#domain/schemas/fields.js';
import { messagesByField } from '#domain/schemas/messages.js';
import { OperatorError } from './OperatorError.js';

const text = z.optional(z.string());
const address = (protocol, example) => z.optional(z.url({ protocol, error: `Give an address such as ${example}.` }));
const onOrOff = (fallback) => z._default(z.stringbool({ error: 'Give on or off.' }), fallback);

const environmentSchema = z.object({
  PORT: z._default(wholeNumber(0, 65535), 4000),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATABASE_URL: z.optional(
    z
      .string()
      .check(
        z.regex(/^(postgres(ql)?:\/\/.+|sqlite::memory:)$/, 'Give an address such as postgres://user@host/hawser.'),
      ),
  ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  HAWSER_DATA_DIR: z._default(z.string(), './data'),
  HAWSER_PUBLIC_URL: address(/^https?$/, 'https://hawser.example.com'),
  HAWSER_TRUST_PROXY: z._default(z.string(), 'off'),
  HAWSER_REQUESTS_PER_MINUTE: z._default(wholeNumber(1, Number.MAX_SAFE_INTEGER), 1200),
  HAWSER_LOG_LEVEL: z._default(z.enum(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
  HAWSER_MAIL_FROM: text,
  HAWSER_SIGN_IN_PROVIDERS: z.optional(
    z.string().check(z.regex(/^\w+( *, *\w+)*$/, 'Give names such as Google,Microsoft.')),
  ),
  HAWSER_STARTER_CATALOGUE: onOrOff(true),
  HAWSER_S3_BUCKET: text,
  HAWSER_S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com'),
  HAWSER_S3_REGION: z._default(z.string(), 'us-east-1'),
  HAWSER_ASSISTANT_URL: address(/^https?$/, 'http://127.0.0.1:8080/v1'),
  HAWSER_ASSISTANT_MODEL: text,
  HAWSER_ASSISTANT_KEY: text,
  HAWSER_ASSISTANT_TIMEOUT_SECONDS: z._default(wholeNumber(1, 300), 45),
  HAWSER_PUSH_MODULE: text,
  HAWSER_PAYMENT_MODULE: text,
  HAWSER_METRICS_TOKEN: z.optional(z.string().check(z.minLength(16))),
});

/** Parses environment variables by `schema`, and names each one that is wrong. An empty one counts as unset. */
function parseEnvironment(schema, environment) {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = Object.entries(messagesByField(result.error)).map(([name, message]) => `  ${name}: ${message}`);
  throw new OperatorError(`These settings are wrong:\n${problems.join('\n')}`);
}

// Trusting every hop would let a caller choose its own address, so "on" means the one proxy in front.
function proxyTrust(value) {
  if (/^(off|false|no|0)$/i.test(value)) return false;
  if (/^(on|true|yes)$/i.test(value)) return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

const issuer = z
  .url()
  .check(z.regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)[:/])/, 'Give an address such as https://id.example.com.'));

function signInProvider(name, environment) {
  const variable = (part) => `HAWSER_SIGN_IN_${name.toUpperCase()}_${part}`;
  const schema = z.object({
    [variable('ISSUER')]: issuer,
    [variable('CLIENT_ID')]: z.string(),
    [variable('CLIENT_SECRET')]: z.string(),
  });
  const values = parseEnvironment(schema, environment);
  return {
    id: name.toLowerCase(),
    name: name.replaceAll('_', ' '),
    issuer: values[variable('ISSUER')],
    clientId: values[variable('CLIENT_ID')],
    clientSecret: values[variable('CLIENT_SECRET')],
  };
}

const moduleUrl = (file) => file && pathToFileURL(path.resolve(file)).href;

/** This process's settings, filled by `loadSettings` before anything else runs. */
export const settings = {};

export function loadSettings(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return Object.assign(settings, {
    port: values.PORT,
    host: values.HOST,
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.HAWSER_MAIL_FROM,
    signInProviders: (values.HAWSER_SIGN_IN_PROVIDERS?.match(/\w+/g) ?? []).map((name) =>
      signInProvider(name, environment),
    ),
    dataDir: path.resolve(values.HAWSER_DATA_DIR),
    publicUrl: values.HAWSER_PUBLIC_URL?.replace(/\/+$/, ''),
    hasPublicUrl: Boolean(values.HAWSER_PUBLIC_URL),
    trustProxy: proxyTrust(values.HAWSER_TRUST_PROXY),
    requestsPerMinute: values.HAWSER_REQUESTS_PER_MINUTE,
    logLevel: values.HAWSER_LOG_LEVEL,
    starterCatalogue: values.HAWSER_STARTER_CATALOGUE,
    s3: values.HAWSER_S3_BUCKET && {
      bucket: values.HAWSER_S3_BUCKET,
      endpoint: values.HAWSER_S3_ENDPOINT,
      region: values.HAWSER_S3_REGION,
    },
    assistant: values.HAWSER_ASSISTANT_URL && {
      url: values.HAWSER_ASSISTANT_URL,
      model: values.HAWSER_ASSISTANT_MODEL,
      key: values.HAWSER_ASSISTANT_KEY,
      timeoutSeconds: values.HAWSER_ASSISTANT_TIMEOUT_SECONDS,
    },
    pushModule: moduleUrl(values.HAWSER_PUSH_MODULE),
    paymentModule: moduleUrl(values.HAWSER_PAYMENT_MODULE),
    metricsToken: values.HAWSER_METRICS_TOKEN,
  });
}
