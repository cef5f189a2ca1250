export { restartAt } from './entrance';
export { useFieldRules } from './field-rules';
export { EmailField, NameField, NewPasswordField, PasswordField, PhoneField } from './fields';
export { Lead, SubmitButton } from './form-parts';
export { ProfileGate } from './profile-gate';
export { useSubmission } from './use-submission';
