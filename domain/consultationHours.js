export const CONSULTATION_LENGTHS = [30, 45, 60];

/** `09:30` is minute 570 of its day. */
export const minutesOf = (clockTime) => Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

export const clockTimeOf = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
