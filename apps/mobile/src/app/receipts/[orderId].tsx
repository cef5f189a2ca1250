export { ReceiptScreen as default } from '@/features/documents';
