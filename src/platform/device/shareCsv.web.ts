/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function shareCsv(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve();
}
