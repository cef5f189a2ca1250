export { CalendarButton } from './calendar-button';
export { DocumentsScreen } from './documents-screen';
export { EarlyPasses } from './early-passes';
export { PassScreen } from './pass-screen';
export { ReceiptScreen } from './receipt-screen';
