/** `America/New_York` reads `America/New York`. */
export const formatTimeZone = (timeZone) => timeZone.replace(/_/g, ' ');
