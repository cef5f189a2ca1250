import { utcTime } from '@airline/domain/time';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../infra/context.ts';
import { feedbackRoutes } from './routes.ts';
import { feedback } from './tables.ts';

export const feedbackFeature: Feature = (app, ctx) => {
  feedbackRoutes(app, ctx);
  ctx.hooks.exportingAccount.on(async ({ id }) => {
    const rows = await ctx.db
      .select()
      .from(feedback)
      .where(eq(feedback.userId, id))
      .orderBy(feedback.createdAt);
    return {
      feedback: rows.map(({ category, text, createdAt }) => ({
        category,
        text,
        createdAt: utcTime(createdAt),
      })),
    };
  });
};
