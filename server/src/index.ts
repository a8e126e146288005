export { buildServer, type ServerOptions } from './build-server';
export type { Mail, Mailer } from './mail/mailer';
