export { PassengersScreen as default } from '@/features/profile/passengers-screen';
