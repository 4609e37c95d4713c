/** Addresses from the settings, fixed when the app is bundled. Each is optional. */
export const addresses = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  schoolUrl: process.env.EXPO_PUBLIC_SCHOOL_URL,
  bookingUrl: process.env.EXPO_PUBLIC_BOOKING_URL,
};
