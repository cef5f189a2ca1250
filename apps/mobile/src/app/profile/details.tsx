export { DetailsScreen as default } from '@/features/profile/details-screen';
