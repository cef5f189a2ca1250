import './account-language';

export { CreditsScreen } from './credits-screen';
export { DeleteScreen } from './delete-screen';
export { DetailsScreen } from './details-screen';
export { EmailScreen } from './email-screen';
export { FeedbackScreen } from './feedback-screen';
export { LanguageScreen } from './language-screen';
export { PassengerScreen } from './passenger-screen';
export { PassengersScreen } from './passengers-screen';
export { PasswordScreen } from './password-screen';
export { ProfileScreen } from './profile-screen';
export { savePassenger, useSavedPassengers, type SavedPassenger } from './saved-passengers';
