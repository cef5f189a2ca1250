export { FeedbackScreen as default } from '@/features/profile/feedback-screen';
