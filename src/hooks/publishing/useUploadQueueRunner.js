export function useUploadQueueRunner() {}
