/** Stands in for react-native-web's, which asks `Intl` again for every text that names a language. */
export const isLocaleRTL = (): boolean => false;
