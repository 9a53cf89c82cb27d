export function UploadStatusList() {
  return null;
}
