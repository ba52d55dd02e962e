/** A phone has no tab to close or reload. */
export const useUnloadWarning: (active: boolean) => void = () => undefined;
