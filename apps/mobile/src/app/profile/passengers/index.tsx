export { PassengersScreen as default } from '@/features/profile';
