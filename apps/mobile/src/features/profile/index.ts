import './account-language';
import './feedback-outbox';

export { savePassenger, useSavedPassengers, type SavedPassenger } from './saved-passengers';
