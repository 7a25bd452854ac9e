// Instants are stored as ISO text in UTC, which sorts in time order.
export const now = () => new Date().toISOString();
export const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
