export function useNotificationToasts() {}
