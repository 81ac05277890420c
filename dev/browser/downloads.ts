import type { ExportedFile, PhoneStore } from '../fakes/phone-state';

function downloadFile({ fileName, content }: ExportedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads each file that the app passes to the share sheet. */
export function connectDownloads(store: PhoneStore): void {
  store.subscribe((state, previousState) => {
    state.exportedFiles.slice(previousState.exportedFiles.length).forEach(downloadFile);
  });
}
