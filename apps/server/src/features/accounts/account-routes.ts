import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { deleteAccount } from './delete-account.ts';
import { changeEmail, resendVerification, verifyEmail } from './email-address.ts';
import { emailField, newPasswordField, passwordField } from './fields.ts';
import { changePassword } from './passwords.ts';
import { clearRefreshCookie } from './token-reply.ts';

const common = { tags: ['Accounts'], response: { 204: z.undefined() } };
const description = 'Refused with `wrong_password`.';

/** What a signed-in traveller can do to the account itself. */
export function accountRoutes(app: Api, ctx: Context): void {
  app.post(
    '/v1/account/verification-code',
    { schema: { ...common, summary: 'E-mails a new code for verifying the address.' } },
    async ({ account }, reply) => {
      await resendVerification(ctx, account);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/account/verify-email',
    {
      schema: {
        ...common,
        summary: 'Verifies the address with the e-mailed code.',
        description: 'Refused with `code_wrong`.',
        body: z.object({ code: z.string().max(40) }),
      },
    },
    async ({ account, body }, reply) => {
      await verifyEmail(ctx, account, body.code.replace(/\D/g, ''));
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/account/email',
    {
      schema: {
        ...common,
        summary: 'Changes the address, which must then be verified.',
        description: 'Refused with `wrong_password` or `email_taken`.',
        body: z.object({ email: emailField, password: passwordField }),
      },
    },
    async ({ account, body }, reply) => {
      await changeEmail(ctx, account, body.email, body.password);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/account/password',
    {
      schema: {
        ...common,
        summary: 'Changes the password and ends the other sign-ins.',
        description,
        body: z.object({ password: passwordField, newPassword: newPasswordField }),
      },
    },
    async ({ account, body }, reply) => {
      await changePassword(ctx, account, body.password, body.newPassword);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/account/delete',
    {
      schema: {
        ...common,
        summary: 'Deletes the account with its trips and tokens. Its orders are kept, detached from it.',
        description,
        body: z.object({ password: passwordField }),
      },
    },
    async ({ account, body }, reply) => {
      await deleteAccount(ctx, account, body.password);
      clearRefreshCookie(ctx, reply);
      return reply.code(204).send();
    },
  );
}
