export { BirthDateField, TicketNameField } from './fields';
export { TitleField } from './title-field';
