import type * as Phone from './deviceLanguages';

/** expo-localization would also work out calendars and separators, which makes the browser load its locale data. */
export const deviceLanguages: typeof Phone.deviceLanguages = () => navigator.languages;
