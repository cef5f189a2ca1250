export { defineStrings } from './define-strings';
export { deviceLanguage, language, useLanguage } from './language';
export { onDeviceClock, useFormat } from './use-format';
