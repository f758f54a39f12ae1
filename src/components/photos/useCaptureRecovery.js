export function useCaptureRecovery() {}
