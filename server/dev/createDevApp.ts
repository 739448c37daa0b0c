import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import ipaddr from 'ipaddr.js';
import { createApp } from '../src/app.js';
import type { AppDependencies, AppEnv } from '../src/dependencies.js';
import type { ConsoleMailer } from './ConsoleMailer.js';

/** The production app, plus CORS for the browser preview and a code lookup for end-to-end tests. */
export function createDevApp(dependencies: AppDependencies, mailer: ConsoleMailer): Hono<AppEnv> {
  const productionApp = createApp(dependencies);
  const app = new Hono<AppEnv>();

  // Registered before the CORS middleware, so that web pages cannot read codes.
  app.get('/dev/sign-in-code', (context) => {
    const { address } = getConnInfo(context).remote;
    if (address === undefined || ipaddr.process(address).range() !== 'loopback') {
      return context.text('Sign-in codes are served to loopback clients only', 403);
    }
    const email = context.req.query('email')?.trim().toLowerCase() ?? '';
    const code = mailer.latestCodeByEmail.get(email);
    return code ? context.json({ code }) : context.text(`No code was sent to "${email}"`, 404);
  });

  app.use(cors({ exposeHeaders: ['Retry-After', '*'], maxAge: 600 }));
  app.all('*', (context) => productionApp.fetch(context.req.raw, context.env));
  return app;
}
