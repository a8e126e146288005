import { z } from 'zod';

const BAD_DATABASE =
  'must be PostgreSQL’s address, such as postgres://user:password@host:5432/tallyshift';
const BAD_PORT = 'must be a whole number from 0 to 65535';
const BAD_SMTP = 'must be a mail server’s address, such as smtps://user:password@host:465';
const BAD_SENDER =
  'must be the address that mail comes from, such as Tallyshift <time@example.com>';
const BAD_PUBLIC_URL = 'must be the address that people open, such as https://time.example.com';
const BAD_PROXY = 'must be your proxies’ addresses, such as 127.0.0.1,10.0.0.0/8';

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const isProxyList = (text: string) =>
  text.split(',').every((each) => proxy.safeParse(each.trim()).success);

const SENDER = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/;

const settings = z
  .object({
    DATABASE_URL: z.string(BAD_DATABASE).regex(/^postgres(ql)?:\/\//, BAD_DATABASE),
    PORT: z.coerce
      .number(BAD_PORT)
      .int(BAD_PORT)
      .min(0, BAD_PORT)
      .max(65_535, BAD_PORT)
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z
      .union([z.stringbool(), z.string().refine(isProxyList, BAD_PROXY)], BAD_PROXY)
      .default(false),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: BAD_PUBLIC_URL }).optional(),
    SMTP_URL: z
      .string()
      .refine((url) => /^smtps?:\/\/[^/]/.test(url) && URL.canParse(url), BAD_SMTP)
      .optional(),
    MAIL_FROM: z.string().regex(SENDER, BAD_SENDER).optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: BAD_SENDER,
  });

export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
    );
  return data;
}
