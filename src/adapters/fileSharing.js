import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharing = {
  /** Opens the share sheet with a file that holds `text`. */
  async shareText({ text, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  /** Downloads `url` and opens the share sheet with the file. */
  async shareUrl({ url, fileName, mimeType }) {
    const destination = new File(Paths.cache, fileName);
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
