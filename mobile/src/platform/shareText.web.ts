import type * as Phone from './shareText';

export const shareText: typeof Phone.shareText = async (text) => {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    // This is how a browser says that the user closed the sheet.
    return error instanceof DOMException && error.name === 'AbortError';
  }
};
