export { PassScreen as default } from '@/features/documents';
