export const MAX_FEEDBACK_LENGTH = 2000;

export const FEEDBACK_CATEGORIES = ['idea', 'problem', 'praise'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];
