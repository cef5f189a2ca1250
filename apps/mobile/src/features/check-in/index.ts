export { PassengerReadiness } from './passenger-readiness';
