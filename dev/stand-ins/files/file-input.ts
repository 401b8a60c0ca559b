/** Opens the browser's file chooser. Resolves with no files on cancellation. */
export const selectFiles = (
  attributes: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      ...attributes,
      type: 'file',
      hidden: true,
    });
    const resolveFiles = (): void => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });
