function downloadBlob(blob, fileName) {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

export const fileSharing = {
  async shareText({ text, fileName, mimeType }) {
    downloadBlob(new Blob([text], { type: mimeType }), fileName);
  },
  async shareUrl({ url, fileName }) {
    downloadBlob(await (await fetch(url)).blob(), fileName);
  },
};
