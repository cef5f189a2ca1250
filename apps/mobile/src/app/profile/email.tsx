export { EmailScreen as default } from '@/features/profile/email-screen';
