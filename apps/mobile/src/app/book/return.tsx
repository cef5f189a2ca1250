export { ReturnScreen as default } from '@/features/booking/results-screen';
