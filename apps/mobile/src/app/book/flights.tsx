export { OutboundScreen as default } from '@/features/booking/results-screen';
