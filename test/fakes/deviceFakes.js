/** A picker that returns what a test put in `nextFiles` ({ uri, name, size } each), or cancels if it is empty. */
function createFakeFilePicker() {
  const nextFiles = [];
  return {
    nextFiles,
    pickDocument: async () => nextFiles.shift() ?? null,
    pickImages: async ({ maxCount }) => nextFiles.splice(0, maxCount),
    takePhoto: async () => nextFiles.shift() ?? null,
  };
}

function createRecordingShareSheet() {
  const sharedFiles = [];
  return { sharedFiles, shareFile: async (path, options) => void sharedFiles.push({ path, ...options }) };
}

export function createDeviceFakes() {
  return { filePicker: createFakeFilePicker(), shareSheet: createRecordingShareSheet() };
}
